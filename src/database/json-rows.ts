import { type SQL, sql } from "drizzle-orm";

/**
 * A subquery with one row per element of `arrayJson`, as JSONB in the column `value`. The array is
 * one parameter, so its length has no limit. The OFFSET stops SQLite from flattening the subquery,
 * which would serialize and parse an element again for each field that is read from it.
 */
export function selectJsonElements(arrayJson: string): SQL {
  return sql`(select jsonb(value) as value from json_each(${arrayJson}) limit -1 offset 0)`;
}

export function selectJsonRows(rows: readonly object[]): SQL {
  return selectJsonElements(JSON.stringify(rows));
}
