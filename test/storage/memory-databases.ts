import type { SqliteConnection } from "@/adapters/sqlite/sqlite-adapter";

import { openNodeSqlite } from "./node-sqlite";

interface MemoryDatabases {
  openDatabase(accountId: string): Promise<SqliteConnection>;
  deleteDatabase(accountId: string): Promise<void>;
  closeAll(): Promise<void>;
}

/** One in-memory database per account. Like a file, it keeps its content when the app closes it. */
export function createMemoryDatabases(): MemoryDatabases {
  const connections = new Map<string, SqliteConnection>();
  return {
    async openDatabase(accountId) {
      const connection = connections.get(accountId) ?? openNodeSqlite(":memory:");
      connections.set(accountId, connection);
      return { ...connection, close: async () => undefined };
    },
    async deleteDatabase(accountId) {
      await connections.get(accountId)?.close();
      connections.delete(accountId);
    },
    async closeAll() {
      await Promise.all([...connections.values()].map((connection) => connection.close()));
    },
  };
}
