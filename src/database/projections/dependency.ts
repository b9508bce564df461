import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Reader } from "@/database/database";

import type { Projection } from "./projection";

/**
 * Marks as stale the keys of `projection` that depend on records which have no column for that
 * key. It must be refreshed before `projection`.
 */
export function defineDependency(
  projection: Projection,
  idColumns: SQLiteColumn[],
  listDependentKeys: (reader: Reader, values: { ids: string[] }) => Promise<{ key: string }[]>,
): Projection {
  return {
    keyColumns: idColumns,
    outputColumns: [],
    async writeRows(tx, ids) {
      for (const { key } of await listDependentKeys(tx, { ids })) {
        tx.staleKeys.get(projection)?.add(key);
      }
    },
  };
}
