import { type SQL, sql } from "drizzle-orm";

/**
 * A subquery with one row per element of `rows`, as JSONB in the column `value`. `rows` is bound as
 * one parameter, so its length has no limit. The OFFSET stops SQLite from flattening the subquery,
 * which would serialize and parse an element again for each field that is read from it.
 */
export function selectJsonRows(rows: readonly object[]): SQL {
  const rowsJson = JSON.stringify(rows);
  return sql`(select jsonb(value) as value from json_each(${rowsJson}) limit -1 offset 0)`;
}
