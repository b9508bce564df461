import { sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core";

import { isOneOf } from "@/database/conditions";
import type { Transaction } from "@/database/database";
import { splitIntoChunks } from "@/utils/collections";

import type { Projection } from "./projection";
import { deleteRows } from "./projection-rows";

type SourceTable = SQLiteTable & { id: SQLiteColumn };

const KEYS_PER_REFRESH = 500;

/** Returns one row per record, with its value of each of `keyColumns`. */
async function readKeys(
  tx: Transaction,
  table: SourceTable,
  keyColumns: SQLiteColumn[],
  ids: string[],
): Promise<(string | null)[][]> {
  if (keyColumns.every((column) => column === table.id)) {
    return ids.map((id) => keyColumns.map(() => id));
  }
  return tx.values(
    sql`select ${sql.join(keyColumns, sql`, `)} from ${table} where ${isOneOf(table.id, ids)}`,
  );
}

/** Marks as stale every projection key that the records `ids` of `table` hold now. */
export async function markStaleKeys(
  tx: Transaction,
  table: SourceTable,
  ids: string[],
): Promise<void> {
  const targets = [...tx.staleKeys].flatMap(([{ keyColumns }, keys]) =>
    keyColumns.filter((column) => column.table === table).map((column) => ({ column, keys })),
  );
  const keyColumns = targets.map(({ column }) => column);
  for (const row of await readKeys(tx, table, keyColumns, ids)) {
    row.forEach((key, index) => {
      if (key !== null) targets[index].keys.add(key);
    });
  }
}

export async function refreshRows(
  tx: Transaction,
  projection: Projection,
  keys: string[],
): Promise<void> {
  await deleteRows(tx, projection.outputColumns, keys);
  await projection.writeRows(tx, keys);
}

/**
 * Recomputes the stale projection rows. Every transaction ends with this; call it earlier only to
 * read a projection after writing its source in the same transaction.
 */
export async function refreshProjections(tx: Transaction): Promise<void> {
  for (const [projection, keys] of tx.staleKeys) {
    for (const keyChunk of splitIntoChunks([...keys], KEYS_PER_REFRESH)) {
      await refreshRows(tx, projection, keyChunk);
    }
    keys.clear();
  }
}
