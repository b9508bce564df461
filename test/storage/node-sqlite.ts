import BetterSqlite from "better-sqlite3";

import type { SqliteConnection, SqliteValue } from "@/adapters/sqlite/sqlite-adapter";
import { cacheStatements, type PreparedStatement } from "@/adapters/sqlite/statement-cache";

/** Opens real SQLite under Node. `path` is a file, or ":memory:". */
export function openNodeSqlite(path: string): SqliteConnection {
  return createSqliteConnection(new BetterSqlite(path));
}

function prepareStatement(database: BetterSqlite.Database, statement: string): PreparedStatement {
  const nativeStatement = database.prepare<SqliteValue[], unknown[]>(statement);
  return {
    async execute(parameters) {
      if (nativeStatement.reader) {
        return nativeStatement.raw(true).all(...parameters);
      }
      nativeStatement.run(...parameters);
      return [];
    },
  };
}

export function createSqliteConnection(database: BetterSqlite.Database): SqliteConnection {
  return {
    async executeScript(script) {
      database.exec(script);
    },
    executeStatement: cacheStatements(async (statement) => prepareStatement(database, statement)),
    async close() {
      database.close();
    },
  };
}
