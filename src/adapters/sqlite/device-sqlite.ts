import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { SqliteConnection } from "./sqlite-adapter";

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

export async function openExpoSqlite(databaseName: string): Promise<SqliteConnection> {
  // By default, handles to one file share a native connection, which Android destroys as soon as
  // any of them is garbage-collected.
  const database = await openDatabaseAsync(databaseName, { useNewConnection: true });
  await database.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  return {
    executeScript: (script) => database.execAsync(script),
    async executeStatement(statement, parameters) {
      const preparedStatement = await database.prepareAsync(statement);
      try {
        const result = await preparedStatement.executeForRawResultAsync<object>(parameters);
        return await result.getAllAsync();
      } finally {
        // Finalizing only fails after a failed statement, whose own error is the one to report.
        await preparedStatement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => database.closeAsync(),
  };
}
