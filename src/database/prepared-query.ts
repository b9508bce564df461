import { between, type SQL, sql, type SQLWrapper } from "drizzle-orm";

import type { Reader } from "./database";

interface PreparedQuery<Row> {
  all(placeholderValues: Record<string, unknown>): Promise<Row[]>;
}

/**
 * Builds a query once per reader instead of on every call. Without a JIT compiler, building takes
 * several times as long as an indexed read. Its varying values must be `sql.placeholder`s.
 */
export function definePreparedQuery<Row>(
  buildQuery: (reader: Reader) => { prepare(): PreparedQuery<Row> },
): (reader: Reader, placeholderValues?: Record<string, unknown>) => Promise<Row[]> {
  const queriesByReader = new WeakMap<Reader, PreparedQuery<Row>>();
  return (reader, placeholderValues = {}) => {
    const query = queriesByReader.get(reader) ?? buildQuery(reader).prepare();
    queriesByReader.set(reader, query);
    return query.all(placeholderValues);
  };
}

/** Matches the dates between the placeholders `startDate` and `endDate`, which a `DateRange` fills. */
export function isInDateRange(dateColumn: SQLWrapper): SQL {
  return between(dateColumn, sql.placeholder("startDate"), sql.placeholder("endDate"));
}
