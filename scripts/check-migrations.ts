import { pathToFileURL } from "node:url";
import { isDeepStrictEqual } from "node:util";

import { generateSQLiteDrizzleJson, generateSQLiteMigration } from "drizzle-kit/api";

import bundledScripts from "@/database/migrations/bundle.json";
import { runScript } from "@dev/stack/run-script";

import { listFiles, MIGRATIONS_DIRECTORY, readFiles } from "./migration-files";

runScript(async () => {
  const schemaModules = await Promise.all(
    listFiles("src/database/schema", ".ts").map((filePath) => import(pathToFileURL(filePath).href)),
  );
  const [latestSnapshot] = readFiles(`${MIGRATIONS_DIRECTORY}/meta`, "_snapshot.json").reverse();
  const missingStatements = await generateSQLiteMigration(
    JSON.parse(latestSnapshot),
    await generateSQLiteDrizzleJson(Object.assign({}, ...schemaModules)),
  );
  const migrationScripts = readFiles(MIGRATIONS_DIRECTORY, ".sql");

  if (missingStatements.length > 0 || !isDeepStrictEqual(bundledScripts, migrationScripts)) {
    throw new Error(`${MIGRATIONS_DIRECTORY} is stale. Run: npm run generate:migrations`);
  }
});
