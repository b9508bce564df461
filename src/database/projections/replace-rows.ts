import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import { isOneOf } from "@/database/conditions";
import type { Transaction } from "@/database/database";

/**
 * Replaces the rows whose `keyColumn` is one of `keys` with `rows`. They are bound as one JSON
 * parameter, so their count has no limit. An absent field is stored as NULL, not as a column default.
 */
export async function replaceRows<T extends SQLiteTable>(
  tx: Transaction,
  table: T,
  { keyColumn, keys }: { keyColumn: SQLiteColumn; keys: readonly string[] },
  rows: readonly T["$inferInsert"][],
): Promise<void> {
  const fields = Object.keys(getTableColumns(table)).map(
    (fieldName) => sql`value ->> ${fieldName}`,
  );
  await tx.delete(table).where(isOneOf(keyColumn, keys));
  await tx
    .insert(table)
    .select(sql`select ${sql.join(fields, sql`, `)} from json_each(${JSON.stringify(rows)})`);
}
