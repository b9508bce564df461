import type { SqliteConnection } from "@/adapters/sqlite/sqlite-adapter";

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

/**
 * Like `runInTransaction`, but with a rollback journal, which writes each new page of the file once.
 * The write-ahead log writes it twice: to the log, and again at the checkpoint. No other connection
 * can open the file meanwhile.
 */
export async function runInBulkTransaction<T>(
  connection: SqliteConnection,
  action: () => Promise<T>,
): Promise<T> {
  await trySetJournalMode(connection, "DELETE");
  try {
    return await runInTransaction(connection, action);
  } finally {
    await trySetJournalMode(connection, "WAL");
  }
}

/** A full disk or a connection that is already open prevents the change, which costs only speed. */
async function trySetJournalMode(
  connection: SqliteConnection,
  journalMode: "DELETE" | "WAL",
): Promise<void> {
  await connection.executeScript(`PRAGMA journal_mode = ${journalMode}`).catch(() => undefined);
}
