import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";

import type { SqliteConnection } from "./sqlite-adapter";
import { cacheStatements, type PreparedStatement } from "./statement-cache";

/** A reloaded JavaScript runtime can open the file while the previous one is still closing it. */
const BUSY_TIMEOUT_MS = 5000;

function getDatabaseName(accountId: string): string {
  return `account-${accountId}.db`;
}

/** Opens the account's own database file, and creates it on first use. */
export function openDeviceDatabase(accountId: string): Promise<SqliteConnection> {
  return openExpoSqlite(getDatabaseName(accountId));
}

/** The database must be closed. */
export function deleteDeviceDatabase(accountId: string): Promise<void> {
  return deleteDatabaseAsync(getDatabaseName(accountId));
}

async function prepareStatement(
  database: SQLiteDatabase,
  statement: string,
): Promise<PreparedStatement> {
  const nativeStatement = await database.prepareAsync(statement);
  return {
    async execute(parameters) {
      const result = await nativeStatement.executeForRawResultAsync<object>(parameters);
      return result.getAllAsync();
    },
    // Finalizing only fails after a failed statement, whose own error is the one to report.
    finalize: () => nativeStatement.finalizeAsync().catch(() => undefined),
  };
}

export async function openExpoSqlite(databaseName: string): Promise<SqliteConnection> {
  // By default, handles to one file share a native connection, which Android destroys as soon as
  // any of them is garbage-collected.
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  await database.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  return {
    executeScript: (script) => database.execAsync(script),
    executeStatement: cacheStatements((statement) => prepareStatement(database, statement)),
    // Closing also finalizes the cached statements.
    close: () => database.closeAsync(),
  };
}
