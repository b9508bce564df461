// A phone cannot read drizzle-kit's SQL files, so the app imports them as one JSON array.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

const MIGRATIONS_DIRECTORY = "src/database/migrations";

const migrationScripts = readdirSync(MIGRATIONS_DIRECTORY)
  .filter((fileName) => fileName.endsWith(".sql"))
  .sort()
  .map((fileName) => readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName), "utf8"));

writeFileSync(
  path.join(MIGRATIONS_DIRECTORY, "bundle.json"),
  `${JSON.stringify(migrationScripts, null, 2)}\n`,
);
