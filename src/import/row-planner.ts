import type { Reader } from "@/database/database";
import type { LocalDate } from "@/domain/dates";
import type { PlannedRecords, RowOutcome } from "@/domain/transfer/imports";

import type { MappedRow } from "./mapped-rows";

export interface PlanContext {
  reader: Reader;
  createId: () => string;
  today: LocalDate;
}

/** Turns the rows of one file, in order, into records. */
export interface RowPlanner {
  getTitle(row: MappedRow): string;
  /** Appends what the row creates to `records`. */
  planRow(row: MappedRow): RowOutcome;
  records: PlannedRecords;
}

/** The outcome of a row that is imported. Any message makes it a warning. */
export function createImportedOutcome(summary: string | undefined, messages: string[]): RowOutcome {
  return { status: messages.length > 0 ? "warning" : "ready", summary, messages };
}
