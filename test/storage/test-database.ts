import { randomUUID } from "node:crypto";

import { type Database, type DatabaseOptions, initializeDatabase } from "@/database/database";

import { openNodeSqlite } from "./node-sqlite";

export const FIRST_PAGE = { limit: 30, offset: 0 };

/** Opens an empty, migrated database in memory. */
export function openTestDatabase(options: Partial<DatabaseOptions> = {}): Promise<Database> {
  return initializeDatabase(openNodeSqlite(":memory:"), { createId: randomUUID, ...options });
}
