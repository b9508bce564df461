import { type SQL, sql, type SQLWrapper } from "drizzle-orm";

/** Sums an integer column over the rows that match `condition`. With no rows the sum is 0. */
export function sumColumn(column: SQLWrapper, condition?: SQLWrapper): SQL<number> {
  const filter = sql`filter (where ${condition})`.if(condition);
  return sql`coalesce(sum(${column}) ${filter}, 0)`.mapWith(Number);
}
