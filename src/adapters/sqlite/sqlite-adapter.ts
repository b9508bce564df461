export type SqliteValue = string | number | null;

/** One open SQLite file. The caller runs one statement at a time. */
export interface SqliteConnection {
  /** Runs one or more statements that take no parameters and return no rows. */
  executeScript(script: string): Promise<void>;
  /** Runs one statement. Rows are arrays, so that a join can repeat a column name. */
  executeStatement(statement: string, parameters: SqliteValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}
