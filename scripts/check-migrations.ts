import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { isDeepStrictEqual } from "node:util";

import { generateSQLiteDrizzleJson, generateSQLiteMigration } from "drizzle-kit/api";

import bundledScripts from "@/database/migrations/bundle.json";
import { runScript } from "@dev/stack/run-script";

function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(suffix))
    .sort()
    .map((fileName) => path.resolve(directory, fileName));
}

function readFiles(directory: string, suffix: string): string[] {
  return listFiles(directory, suffix).map((filePath) => readFileSync(filePath, "utf8"));
}

runScript(async () => {
  const schemaModules = await Promise.all(
    listFiles("src/database/schema", ".ts").map((filePath) => import(pathToFileURL(filePath).href)),
  );
  const [latestSnapshot] = readFiles("src/database/migrations/meta", "_snapshot.json").reverse();
  const missingStatements = await generateSQLiteMigration(
    JSON.parse(latestSnapshot),
    await generateSQLiteDrizzleJson(Object.assign({}, ...schemaModules)),
  );
  const migrationScripts = readFiles("src/database/migrations", ".sql");

  if (missingStatements.length > 0 || !isDeepStrictEqual(bundledScripts, migrationScripts)) {
    throw new Error("src/database/migrations is stale. Run: npm run generate:migrations");
  }
});
