import BetterSqlite from "better-sqlite3";

import type { SqliteConnection, SqliteValue } from "@/adapters/sqlite/sqlite-adapter";

/** Opens real SQLite under Node. `path` is a file, or ":memory:". */
export function openNodeSqlite(path: string): SqliteConnection {
  const database = new BetterSqlite(path);
  return {
    async executeScript(script) {
      database.exec(script);
    },
    async executeStatement(statement, parameters) {
      const preparedStatement = database.prepare<SqliteValue[], unknown[]>(statement);
      if (preparedStatement.reader) {
        return preparedStatement.raw(true).all(...parameters);
      }
      preparedStatement.run(...parameters);
      return [];
    },
    async close() {
      database.close();
    },
  };
}
