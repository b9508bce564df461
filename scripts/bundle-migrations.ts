// A phone cannot read drizzle-kit's SQL files, so the app imports them as one JSON array.
import { writeFileSync } from "node:fs";

import { MIGRATIONS_DIRECTORY, readFiles } from "./migration-files";

const migrationScripts = readFiles(MIGRATIONS_DIRECTORY, ".sql");

writeFileSync(
  `${MIGRATIONS_DIRECTORY}/bundle.json`,
  `${JSON.stringify(migrationScripts, null, 2)}\n`,
);
