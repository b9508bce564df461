import { randomUUID } from "node:crypto";

import { type Database, type DatabaseOptions, initializeDatabase } from "@/database/database";

import { openNodeSqlite } from "./node-sqlite";

/** Opens an empty, migrated database in memory. */
export function openTestDatabase(options: Partial<DatabaseOptions> = {}): Promise<Database> {
  return initializeDatabase(openNodeSqlite(":memory:"), { createId: randomUUID, ...options });
}
