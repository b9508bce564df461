import { type SQL, sql } from "drizzle-orm";

/**
 * A subquery with one row per element of each of `arrayJsons`, as JSONB in the column `value`. An
 * array is one parameter, so its length has no limit. The OFFSET stops SQLite from flattening the
 * subquery, which would serialize and parse an element again for each field that is read from it.
 */
export function selectJsonElements(arrayJsons: readonly string[]): SQL {
  const arrays = arrayJsons.map((arrayJson) => sql`(${arrayJson})`);
  return sql`(
    select jsonb(value) as value from (values ${sql.join(arrays, sql`, `)}), json_each(column1)
    limit -1 offset 0
  )`;
}

export function selectJsonRows(rows: readonly object[]): SQL {
  return selectJsonElements([JSON.stringify(rows)]);
}
