import type { SqliteConnection } from "@/adapters/sqlite/sqlite-adapter";

import { runInTransaction } from "./transaction";

async function countAppliedMigrations(connection: SqliteConnection): Promise<number> {
  const [[userVersion]] = await connection.executeStatement("PRAGMA user_version", []);
  return Number(userVersion);
}

/** Whether an older build created the file, so that it has some of the scripts but not all. */
export async function isSchemaOutdated(
  connection: SqliteConnection,
  migrationScripts: readonly string[],
): Promise<boolean> {
  const appliedCount = await countAppliedMigrations(connection);
  return appliedCount > 0 && appliedCount < migrationScripts.length;
}

/** Applies the scripts that the file lacks, one transaction each. `user_version` counts the applied ones. */
export async function applyMigrations(
  connection: SqliteConnection,
  migrationScripts: readonly string[],
): Promise<void> {
  const appliedCount = await countAppliedMigrations(connection);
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
