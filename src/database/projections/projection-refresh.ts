import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import { isOneOf } from "@/database/conditions";
import type { Transaction } from "@/database/database";
import { splitIntoChunks } from "@/utils/collections";

type SourceTable = SQLiteTable & { id: SQLiteColumn };

const KEYS_PER_REFRESH = 500;

async function readKeys(
  tx: Transaction,
  table: SourceTable,
  keyColumn: SQLiteColumn,
  ids: string[],
): Promise<string[]> {
  if (keyColumn === table.id) {
    return ids;
  }
  const rows = await tx
    .select({ key: keyColumn })
    .from(table)
    .where(isOneOf(table.id, ids))
    .values();
  return rows.map(([key]) => key).filter((key) => typeof key === "string");
}

/** Marks as stale every projection key that the records `ids` of `table` hold now. */
export async function markStaleKeys(
  tx: Transaction,
  table: SourceTable,
  ids: string[],
): Promise<void> {
  for (const [projection, keys] of tx.staleKeys) {
    for (const keyColumn of projection.keyColumns.filter((column) => column.table === table)) {
      const heldKeys = await readKeys(tx, table, keyColumn, ids);
      heldKeys.forEach((key) => keys.add(key));
    }
  }
}

/**
 * Recomputes the stale projection rows. Every transaction ends with this; call it earlier only to
 * read a projection after writing its source in the same transaction.
 */
export async function refreshProjections(tx: Transaction): Promise<void> {
  for (const [projection, keys] of tx.staleKeys) {
    for (const keyChunk of splitIntoChunks([...keys], KEYS_PER_REFRESH)) {
      await projection.refreshRows(tx, keyChunk);
    }
    keys.clear();
  }
}
