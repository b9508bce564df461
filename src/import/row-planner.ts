import type { RowOutcome } from "@/domain/transfer/imports";

import type { MappedRow } from "./mapped-rows";

/** Turns the rows of one file, a chunk at a time and in order, into planned records. */
export interface RowPlanner {
  getTitle(row: MappedRow): string;
  /** Stores the records that `rows` create, and returns the outcome of each row. */
  planRows(rows: MappedRow[]): Promise<RowOutcome[]>;
}

/** The outcome of a row that is imported. Any message makes it a warning. */
export function createImportedOutcome(summary: string | undefined, messages: string[]): RowOutcome {
  return { status: messages.length > 0 ? "warning" : "ready", summary, messages };
}
