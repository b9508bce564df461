import { isNull, type Placeholder, type SQL, sql, type SQLWrapper } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

/** Binds `value` as JSON text. A placeholder's value is serialized when the query runs. */
export function bindJson(value: unknown): SQLWrapper {
  return sql.param(value, { mapToDriverValue: JSON.stringify });
}

/** Matches the rows that are not soft-deleted. */
export function isNotDeleted(table: { deletedAt: SQLiteColumn }): SQL {
  return isNull(table.deletedAt);
}

/** Like Drizzle's `inArray`, but binds `values` as one parameter, so their count has no limit. */
export function isOneOf(column: SQLWrapper, values: readonly string[] | Placeholder): SQL {
  return sql`${column} in (select value from json_each(${bindJson(values)}))`;
}
