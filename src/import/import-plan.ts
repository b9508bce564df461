import type { ImportKind } from "@/domain/entities";
import type { ImportPlan, PlannedRow, RowOutcome } from "@/domain/transfer/imports";
import { yieldToEventLoop } from "@/utils/event-loop";

import { createClientPlanner } from "./client-planner";
import type { ColumnMapping } from "./column-mapping";
import { iterateMappedRows } from "./mapped-rows";
import { createPartPlanner } from "./part-planner";
import type { PlanContext } from "./row-planner";
import type { Spreadsheet } from "./spreadsheet";

const ROWS_PER_YIELD = 500;

export interface ImportRequest {
  kind: ImportKind;
  spreadsheet: Spreadsheet;
  mapping: ColumnMapping;
}

/** Validates every row and finds the duplicates. It writes nothing. */
export async function planImport(
  context: PlanContext,
  { kind, spreadsheet, mapping }: ImportRequest,
  onProgress?: (progress: number) => void,
): Promise<ImportPlan> {
  const planner = await (kind === "clients"
    ? createClientPlanner(context)
    : createPartPlanner(context));
  const rows: PlannedRow[] = [];
  for (const row of iterateMappedRows(spreadsheet, mapping)) {
    const outcome: RowOutcome = row.layoutProblem
      ? { status: "invalid", messages: [row.layoutProblem] }
      : planner.planRow(row);
    rows.push({ rowNumber: row.rowNumber, title: planner.getTitle(row), ...outcome });
    if (rows.length % ROWS_PER_YIELD === 0) {
      onProgress?.(rows.length / spreadsheet.rows.length);
      await yieldToEventLoop();
    }
  }
  return { kind, fileName: spreadsheet.fileName, rows, records: planner.records };
}
