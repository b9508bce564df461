import { isNotNull } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Transaction } from "@/database/database";
import { createIndexes, type DroppedIndex, dropIndexes } from "@/database/deferred-indexes";
import { scanTable } from "@/database/table-scan";

import type { Projection } from "./projection";
import { refreshRows } from "./projection-refresh";

/** Reads in rowid order, in which the records of one batch, and their children, share pages. */
async function writeAllRows(tx: Transaction, projection: Projection): Promise<void> {
  if (projection.writeAllRows) return projection.writeAllRows(tx);
  const column = projection.rebuildColumn;
  if (!column) return;
  const scan = { table: column.table, columns: [column], condition: isNotNull(column) };
  await scanTable<[key: string]>(tx, scan, (rows) => {
    const keys = rows.map((row) => row[0]);
    // Any key but a primary one can repeat, so an earlier batch may have written its rows.
    return column.primary ? projection.writeRows(tx, keys) : refreshRows(tx, projection, keys);
  });
}

/** Maps each derived table to the last projection that fills it without deleting by key. */
function findLastWriters(projections: Iterable<Projection>): Map<SQLiteTable, Projection> {
  const lastWriterByTable = new Map<SQLiteTable, Projection>();
  for (const projection of projections) {
    if (projection.rebuildColumn?.primary) {
      projection.outputColumns.forEach(({ table }) => lastWriterByTable.set(table, projection));
    }
  }
  return lastWriterByTable;
}

/**
 * Recomputes every projection row, after records were stored without marking their keys. An emptied
 * table has no secondary index until its last writer has filled it.
 */
export async function rebuildProjections(tx: Transaction): Promise<void> {
  const emptiedTables: { lastWriter: Projection; indexes: DroppedIndex[] }[] = [];
  for (const [table, lastWriter] of findLastWriters(tx.staleKeys.keys())) {
    emptiedTables.push({ lastWriter, indexes: await dropIndexes(tx, [table]) });
    await tx.delete(table);
  }
  for (const [projection, staleKeys] of tx.staleKeys) {
    await writeAllRows(tx, projection);
    staleKeys.clear();
    for (const { lastWriter, indexes } of emptiedTables) {
      if (lastWriter === projection) await createIndexes(tx, indexes);
    }
  }
}
