import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

/** Sums an integer column over the rows that match `condition`. With no rows the sum is 0. */
export function sumColumn(column: SQLWrapper, condition: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${column}) filter (where ${condition}), 0)`.mapWith(Number);
}
