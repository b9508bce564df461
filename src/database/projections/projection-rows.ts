import { getTableColumns, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import { isOneOf } from "@/database/conditions";
import type { Transaction } from "@/database/database";
import { selectJsonRows } from "@/database/json-rows";

/** An absent field is stored as NULL, not as a column default. */
export async function insertRows<T extends SQLiteTable>(
  tx: Transaction,
  table: T,
  rows: readonly T["$inferInsert"][],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const names = Object.keys(getTableColumns(table));
  const values = rows.map((row: Record<string, unknown>) => names.map((name) => row[name]));
  const fields = sql.raw(names.map((_, index) => `value ->> '$[${index}]'`).join());
  await tx.insert(table).select(sql`select ${fields} from ${selectJsonRows(values)}`);
}

export async function deleteRows(
  tx: Transaction,
  keyColumns: readonly SQLiteColumn[],
  keys: readonly string[],
): Promise<void> {
  for (const keyColumn of keyColumns) {
    await tx.delete(keyColumn.table).where(isOneOf(keyColumn, keys));
  }
}
