import { Mutex } from "async-mutex";
import { drizzle, type SqliteRemoteDatabase } from "drizzle-orm/sqlite-proxy";

import type { SqliteConnection, SqliteValue } from "@/adapters/sqlite/sqlite-adapter";
import type { SyncRecord } from "@/domain/records";

import { restoreIndexes } from "./deferred-indexes";
import { applyMigrations } from "./migrate";
import migrationScripts from "./migrations/bundle.json";
import type { StaleKeys } from "./projections/projection";
import { rebuildProjections } from "./projections/projection-rebuild";
import { refreshProjections } from "./projections/projection-refresh";
import { projections } from "./projections/projection-registry";
import { runInBulkTransaction, runInTransaction } from "./transaction";

export type Reader = Pick<SqliteRemoteDatabase, "select" | "selectDistinct" | "values" | "$count">;

export interface DatabaseOptions {
  /** Returns a random UUID, for record ids and revisions. */
  createId: () => string;
  getNow?: () => Date;
}

export interface Transaction
  extends
    Reader,
    Pick<SqliteRemoteDatabase, "insert" | "update" | "delete" | "run">,
    Required<DatabaseOptions> {
  /**
   * Runs SQL text without Drizzle's slow builder. A write must start as `WRITTEN_TABLE_PATTERN`
   * expects, or no `ChangeListener` learns of it.
   */
  executeStatement: SqliteConnection["executeStatement"];
  staleKeys: StaleKeys;
  /** While set, receives each version that a local write replaces. */
  onReplaceVersion?: (version: SyncRecord) => void;
}

export type ChangeListener = (changedTableNames: ReadonlySet<string>) => void;

export interface Database {
  reader: Reader;
  /**
   * Runs `action` in one transaction, which rolls back if it throws. `action` must use only `tx`:
   * `reader` and `write` wait for the transaction to end.
   */
  write<T>(action: (tx: Transaction) => Promise<T>): Promise<T>;
  /** Like `write`, but faster for a transaction that adds megabytes, and slower for a small one. */
  writeBulk<T>(action: (tx: Transaction) => Promise<T>): Promise<T>;
  /** Calls `listener` after each commit that wrote to a table. Returns the unsubscribe function. */
  subscribe(listener: ChangeListener): () => void;
  close(): Promise<void>;
}

// With synchronous = FULL, a commit survives a power loss. A negative cache_size is in KiB.
// journal_size_limit shrinks the log after a large transaction.
const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -16384;
  PRAGMA journal_size_limit = ${32 * 1024 * 1024};
  PRAGMA temp_store = MEMORY;
`;

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert into|update|delete from) "(\w+)"/i;

function createDrizzle(
  executeStatement: SqliteConnection["executeStatement"],
): SqliteRemoteDatabase {
  return drizzle(async (statement, parameters, method) => {
    const rows = await executeStatement(statement, parameters);
    return { rows: method === "get" ? rows[0] : rows };
  });
}

/** Migrates the file behind `connection` and serializes all access to it. */
export async function initializeDatabase(
  connection: SqliteConnection,
  { createId, getNow = () => new Date() }: DatabaseOptions,
): Promise<Database> {
  await connection.executeScript(CONNECTION_PRAGMAS);

  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();

  const writtenTableNames = new Set<string>();
  const staleKeys: StaleKeys = new Map(projections.map((projection) => [projection, new Set()]));

  function executeStatement(statement: string, parameters: SqliteValue[]): Promise<unknown[][]> {
    const tableName = WRITTEN_TABLE_PATTERN.exec(statement)?.[1];
    if (tableName) {
      writtenTableNames.add(tableName);
    }
    return connection.executeStatement(statement, parameters);
  }

  // One builder serves every transaction, so that its prepared queries are reused.
  const builder = createDrizzle(executeStatement);
  const tx: Transaction = Object.assign(builder, { createId, getNow, executeStatement, staleKeys });

  async function runWrite<T>(
    action: (tx: Transaction) => Promise<T>,
    runTransaction: typeof runInTransaction,
  ): Promise<T> {
    const { result, changedTableNames } = await mutex.runExclusive(() =>
      runTransaction(connection, async () => {
        writtenTableNames.clear();
        staleKeys.forEach((keys) => keys.clear());
        const actionResult = await action(tx);
        await refreshProjections(tx);
        return { result: actionResult, changedTableNames: new Set(writtenTableNames) };
      }),
    );
    if (changedTableNames.size > 0) {
      listeners.forEach((listener) => listener(changedTableNames));
    }
    return result;
  }

  await applyMigrations(connection, migrationScripts, {
    // A migration may name an index that an unfinished first sync has dropped.
    beforeUpgrade: () => restoreIndexes(tx),
    afterUpgrade: () => rebuildProjections(tx),
  });

  return {
    reader: createDrizzle((statement, parameters) =>
      mutex.runExclusive(() => connection.executeStatement(statement, parameters)),
    ),
    write: (action) => runWrite(action, runInTransaction),
    writeBulk: (action) => runWrite(action, runInBulkTransaction),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
