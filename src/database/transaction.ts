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
