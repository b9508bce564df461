import type { SqliteConnection } from "@/adapters/sqlite/sqlite-adapter";

/** `stall` suspends each statement until the fault is cleared; `error` rejects it. */
export type DatabaseFault = "stall" | "error";

let currentFault: DatabaseFault | undefined;
let runningStatementCount = 0;
const stalledStatements: (() => void)[] = [];

export function setDatabaseFault(fault: DatabaseFault | undefined): void {
  currentFault = fault;
  stalledStatements.splice(0).forEach((resumeStatement) => resumeStatement());
}

/** A stalled statement does not count. */
export function isDatabaseBusy(): boolean {
  return runningStatementCount > 0;
}

/** Connects `connection` to `setDatabaseFault` and `isDatabaseBusy`. */
export function instrumentConnection(connection: SqliteConnection): SqliteConnection {
  return {
    ...connection,
    async executeStatement(statement, parameters) {
      if (currentFault === "error") {
        throw new Error("Simulated SQLite failure");
      }
      if (currentFault === "stall") {
        await new Promise<void>((resolve) => stalledStatements.push(resolve));
      }
      runningStatementCount += 1;
      return connection.executeStatement(statement, parameters).finally(() => {
        runningStatementCount -= 1;
      });
    },
  };
}
