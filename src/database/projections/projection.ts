import type { SQLiteColumn } from "drizzle-orm/sqlite-core";

import type { Transaction } from "@/database/database";

/** Keeps an unsynced table, derived from synced records, current through saves and pulls. */
export interface Projection {
  /**
   * Columns of synced tables that hold this projection's key. Writing a record makes its keys
   * stale, both the one before the write and the one after. For a balance per invoice, they are
   * `[invoices.id, payments.invoiceId]`.
   */
  keyColumns: SQLiteColumn[];
  /**
   * The one of `keyColumns` whose keys produce every row, such as `invoices.id`. Without it, a
   * rebuild skips this projection. If it is a primary key, a rebuild empties the tables of
   * `outputColumns` first; otherwise it only refreshes the keys that the column holds.
   */
  rebuildColumn?: SQLiteColumn;
  /** Columns of derived tables that hold the key. A key's rows are deleted before `writeRows`. */
  outputColumns: SQLiteColumn[];
  /** Stores the rows of `keys`. A key's record may be deleted, or may not have arrived yet. */
  writeRows(tx: Transaction, keys: string[]): Promise<void>;
  /** Equals `writeRows` for every key of `rebuildColumn`, but looks up no record by its key. */
  writeAllRows?(tx: Transaction): Promise<void>;
}

/** The keys that each projection must recompute before the transaction commits. */
export type StaleKeys = Map<Projection, Set<string>>;
