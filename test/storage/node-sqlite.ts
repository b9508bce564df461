import BetterSqlite from "better-sqlite3";

import type { SqliteConnection, SqliteValue } from "@/adapters/sqlite/sqlite-adapter";

/** Opens real SQLite under Node. `path` is a file, or ":memory:". */
export function openNodeSqlite(path: string): SqliteConnection {
  return createSqliteConnection(new BetterSqlite(path));
}

export function createSqliteConnection(database: BetterSqlite.Database): SqliteConnection {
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
