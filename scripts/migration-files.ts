import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

export const MIGRATIONS_DIRECTORY = "src/database/migrations";

/** Returns absolute paths, sorted by file name. */
export function listFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(suffix))
    .sort()
    .map((fileName) => path.resolve(directory, fileName));
}

export function readFiles(directory: string, suffix: string): string[] {
  return listFiles(directory, suffix).map((filePath) => readFileSync(filePath, "utf8"));
}
