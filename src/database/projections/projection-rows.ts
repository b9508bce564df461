import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import { isOneOf } from "@/database/conditions";
import type { Transaction } from "@/database/database";
import { selectJsonRows } from "@/database/json-rows";

/**
 * Replaces the rows whose `keyColumn` is one of `keys` with `rows`. An absent field is stored as
 * NULL, not as a column default.
 */
export async function replaceRows<T extends SQLiteTable>(
  tx: Transaction,
  table: T,
  { keyColumn, keys }: { keyColumn: SQLiteColumn; keys: readonly string[] },
  rows: readonly T["$inferInsert"][],
): Promise<void> {
  await tx.delete(table).where(isOneOf(keyColumn, keys));
  if (rows.length === 0) {
    return;
  }
  const fields = Object.keys(getTableColumns(table)).map((name) => `value ->> '$.${name}'`);
  await tx.insert(table).select(sql`select ${sql.raw(fields.join())} from ${selectJsonRows(rows)}`);
}
