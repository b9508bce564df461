import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { SqliteConnection } from "./sqlite-adapter";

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
  const database = await openDatabaseAsync(databaseName);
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
