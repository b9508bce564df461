import type { SqliteConnection } from "@/adapters/sqlite/sqlite-adapter";

import { runInTransaction } from "./transaction";

/** Applies the scripts that the file lacks, one transaction each. `user_version` counts the applied ones. */
export async function applyMigrations(
  connection: SqliteConnection,
  migrationScripts: readonly string[],
): Promise<void> {
  const [[userVersion]] = await connection.executeStatement("PRAGMA user_version", []);
  const appliedCount = Number(userVersion);
  if (appliedCount > migrationScripts.length) {
    throw new Error(
      `Database user_version ${appliedCount} is newer than this build's ${migrationScripts.length}`,
    );
  }
  for (let index = appliedCount; index < migrationScripts.length; index++) {
    await runInTransaction(connection, async () => {
      await connection.executeScript(migrationScripts[index]);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
