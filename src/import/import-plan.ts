import type { Transaction } from "@/database/database";
import {
  clearImportPlan,
  countPlannedRecords,
  countPlannedRows,
  findFirstPlannedRecordId,
  storePlannedRows,
} from "@/database/repositories/transfer/import-plan";
import { toLocalDate } from "@/domain/dates";
import type { ImportKind } from "@/domain/entities";
import type { ImportPlan, PlannedRow, RowOutcome } from "@/domain/transfer/imports";
import { yieldToEventLoop } from "@/utils/event-loop";

import { createClientPlanner } from "./client-planner";
import type { ColumnMapping } from "./column-mapping";
import { iterateMappedChunks, type MappedRow } from "./mapped-rows";
import { createPartPlanner } from "./part-planner";
import type { RowPlanner } from "./row-planner";
import type { Spreadsheet } from "./spreadsheet";

export class PlanCancelledError extends Error {
  constructor() {
    super("Planning the import was cancelled through its abort signal");
  }
}

export interface ImportRequest {
  kind: ImportKind;
  spreadsheet: Spreadsheet;
  mapping: ColumnMapping;
}

export interface PlanControl {
  signal?: AbortSignal;
  /** Receives the completed fraction between chunks, so never for a short file. */
  onProgress?: (progress: number) => void;
}

async function planChunk(planner: RowPlanner, rows: MappedRow[]): Promise<PlannedRow[]> {
  function toPlannedRow(row: MappedRow, outcome: RowOutcome): PlannedRow {
    return { rowNumber: row.rowNumber, title: planner.getTitle(row), ...outcome };
  }

  const malformedRows = rows.flatMap((row) =>
    row.layoutProblem
      ? toPlannedRow(row, { status: "invalid", messages: [row.layoutProblem] })
      : [],
  );
  const recordRows = rows.filter(({ layoutProblem }) => !layoutProblem);
  const outcomes = await planner.planRows(recordRows);
  return [...malformedRows, ...recordRows.map((row, index) => toPlannedRow(row, outcomes[index]))];
}

/**
 * Validates every row and finds the duplicates, with one chunk in memory at a time. It replaces the
 * stored plan, and writes no synced record.
 */
export async function planImport(
  tx: Transaction,
  { kind, spreadsheet, mapping }: ImportRequest,
  { signal, onProgress }: PlanControl = {},
): Promise<ImportPlan> {
  await clearImportPlan(tx);
  const planner = await (kind === "clients"
    ? createClientPlanner(tx)
    : createPartPlanner(tx, toLocalDate(tx.getNow())));

  let plannedCount = 0;
  for (const rows of iterateMappedChunks(spreadsheet, mapping)) {
    await storePlannedRows(tx, await planChunk(planner, rows));
    plannedCount += rows.length;
    if (plannedCount < spreadsheet.rowCount) {
      onProgress?.(plannedCount / spreadsheet.rowCount);
      await yieldToEventLoop();
    }
    if (signal?.aborted) throw new PlanCancelledError();
  }
  return {
    batchId: tx.createId(),
    firstRecordId: await findFirstPlannedRecordId(tx),
    kind,
    fileName: spreadsheet.fileName,
    rowCounts: await countPlannedRows(tx),
    recordCounts: await countPlannedRecords(tx),
  };
}
