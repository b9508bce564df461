import type { SqliteConnection } from "@/adapters/sqlite/sqlite-adapter";

// With synchronous = FULL, a commit survives a power loss. wal_autocheckpoint counts 4 KiB pages.
export const FLUSHED_WRITE_PRAGMAS = "PRAGMA synchronous = FULL; PRAGMA wal_autocheckpoint = 1000;";
const UNFLUSHED_WRITE_PRAGMAS = "PRAGMA synchronous = NORMAL; PRAGMA wal_autocheckpoint = 16384;";

/** Commits what `action` wrote on `connection`, or rolls it back and rethrows. */
export async function runInTransaction<T>(
  connection: SqliteConnection,
  action: () => Promise<T>,
): Promise<T> {
  await connection.executeScript("BEGIN IMMEDIATE");
  try {
    const result = await action();
    await connection.executeScript("COMMIT");
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK fails with a less useful error.
    await connection.executeScript("ROLLBACK").catch(() => undefined);
    throw error;
  }
}

/** Like `runInTransaction`, but the commit does not wait for the disk. */
export async function runInUnflushedTransaction<T>(
  connection: SqliteConnection,
  action: () => Promise<T>,
): Promise<T> {
  try {
    await connection.executeScript(UNFLUSHED_WRITE_PRAGMAS);
    return await runInTransaction(connection, action);
  } finally {
    await connection.executeScript(FLUSHED_WRITE_PRAGMAS);
  }
}
