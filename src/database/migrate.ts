import type { SqliteConnection } from "@/adapters/sqlite/sqlite-adapter";

import { runInTransaction } from "./transaction";

/** Run around the scripts, in their transaction, if an older build created the file. */
interface UpgradeHooks {
  beforeUpgrade?: () => Promise<void>;
  afterUpgrade?: () => Promise<void>;
}

/** Applies the scripts that the file lacks, in one transaction. `user_version` counts the applied ones. */
export async function applyMigrations(
  connection: SqliteConnection,
  migrationScripts: readonly string[],
  { beforeUpgrade, afterUpgrade }: UpgradeHooks = {},
): Promise<void> {
  const [[userVersion]] = await connection.executeStatement("PRAGMA user_version", []);
  const appliedCount = Number(userVersion);
  if (appliedCount > migrationScripts.length) {
    throw new Error(
      `Database user_version ${appliedCount} is newer than this build's ${migrationScripts.length}`,
    );
  }
  if (appliedCount === migrationScripts.length) return;

  const isUpgrade = appliedCount > 0;
  await runInTransaction(connection, async () => {
    if (isUpgrade) await beforeUpgrade?.();
    for (const script of migrationScripts.slice(appliedCount)) {
      await connection.executeScript(script);
    }
    if (isUpgrade) await afterUpgrade?.();
    await connection.executeScript(`PRAGMA user_version = ${migrationScripts.length}`);
  });
}
