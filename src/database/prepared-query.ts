import { between, Column, is, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { SelectedFieldsFlat, SQLiteSelectBuilder } from "drizzle-orm/sqlite-core";
import type { SqliteRemoteResult } from "drizzle-orm/sqlite-proxy";

import type { Reader } from "./database";

type PlaceholderValues = Record<string, unknown>;

type QueryRunner<Row> = (reader: Reader, placeholderValues?: PlaceholderValues) => Promise<Row[]>;

interface PreparedQuery<Row> {
  all(placeholderValues: PlaceholderValues): Promise<Row[]>;
  values(placeholderValues: PlaceholderValues): Promise<unknown[][]>;
}

interface Query<Row> {
  prepare(): PreparedQuery<Row>;
}

function memoizeQuery<Row>(
  buildQuery: (reader: Reader) => Query<Row>,
): (reader: Reader) => PreparedQuery<Row> {
  const queriesByReader = new WeakMap<Reader, PreparedQuery<Row>>();
  return (reader) => {
    const query = queriesByReader.get(reader) ?? buildQuery(reader).prepare();
    queriesByReader.set(reader, query);
    return query;
  };
}

/**
 * Builds a query once per reader instead of on every call. Without a JIT compiler, building takes
 * several times as long as an indexed read. Its varying values must be `sql.placeholder`s.
 */
export function definePreparedQuery<Row>(
  buildQuery: (reader: Reader) => Query<Row>,
): QueryRunner<Row> {
  const getQuery = memoizeQuery(buildQuery);
  return (reader, placeholderValues = {}) => getQuery(reader).all(placeholderValues);
}

/**
 * Like `definePreparedQuery`, but skips Drizzle's generic row mapping, which takes longer than an
 * indexed read. A column of `fields` is decoded as usual; an expression's `mapWith` is not applied.
 */
export function defineBulkQuery<Fields extends SelectedFieldsFlat, Row>(
  fields: Fields,
  buildQuery: (selection: SQLiteSelectBuilder<Fields, "async", SqliteRemoteResult>) => Query<Row>,
): QueryRunner<Row> {
  const getQuery = memoizeQuery((reader) => buildQuery(reader.select(fields)));
  const names = Object.keys(fields);
  const columns = Object.values(fields).map((field) => (is(field, Column) ? field : undefined));

  function mapRow(values: unknown[]): Row {
    const row: Record<string, unknown> = {};
    for (let index = 0; index < names.length; index++) {
      const value = values[index];
      const column = columns[index];
      row[names[index]] = column && value !== null ? column.mapFromDriverValue(value) : value;
    }
    return row as Row;
  }

  return async (reader, placeholderValues = {}) =>
    (await getQuery(reader).values(placeholderValues)).map(mapRow);
}

/** Matches the dates between the placeholders `startDate` and `endDate`, which a `DateRange` fills. */
export function isInDateRange(dateColumn: SQLWrapper): SQL {
  return between(dateColumn, sql.placeholder("startDate"), sql.placeholder("endDate"));
}
