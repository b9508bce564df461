import { getTableColumns, getTableName } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import { isOneOf } from "@/database/conditions";
import type { Transaction } from "@/database/database";
import { JSON_ROWS } from "@/database/json-rows";

/** An absent field is stored as NULL, not as a column default. */
export async function insertRows<T extends SQLiteTable>(
  tx: Transaction,
  table: T,
  rows: readonly T["$inferInsert"][],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columns = getTableColumns(table);
  const names = Object.keys(columns);
  const columnNames = names.map((name) => `"${columns[name].name}"`).join();
  const values = rows.map((row: Record<string, unknown>) => names.map((name) => row[name]));
  const fields = names.map((_, index) => `value ->> '$[${index}]'`).join();
  const statement = `insert into "${getTableName(table)}" (${columnNames}) select ${fields} from ${JSON_ROWS}`;
  await tx.executeStatement(statement, [JSON.stringify(values)]);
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
