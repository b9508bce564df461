import type { ImportKind } from "@/domain/entities";
import type { EntityData } from "@/domain/records";
import { formatCount } from "@/utils/text";

/** Each entity comes before those that refer to it. */
export const IMPORTED_ENTITIES = ["client", "vehicle", "supplier", "part", "stockCount"] as const;

export type ImportedEntity = (typeof IMPORTED_ENTITIES)[number];

/** A record that a row can duplicate. */
export interface KnownRecord<E extends ImportedEntity> {
  id: string;
  data: EntityData<E>;
  /** The row that creates the record. Absent on a record that is already saved. */
  rowNumber?: number;
}

/** In the preview's order. An `invalid` or `duplicate` row is left out of the import. */
export const ROW_STATUSES = ["invalid", "warning", "duplicate", "ready"] as const;

export type RowStatus = (typeof ROW_STATUSES)[number];

export interface RowOutcome {
  status: RowStatus;
  /** What the row was read as. */
  summary?: string;
  messages: string[];
}

export interface PlannedRow extends RowOutcome {
  rowNumber: number;
  title: string;
}

/** What importing a file would do. Its rows and records are in `planned_rows` and `planned_records`. */
export interface ImportPlan {
  batchId: string;
  /** Distinguishes the stored records from those of a later plan. Undefined if there are none. */
  firstRecordId?: string;
  kind: ImportKind;
  fileName: string;
  rowCounts: Partial<Record<RowStatus, number>>;
  recordCounts: Partial<Record<ImportedEntity, number>>;
}

export interface UndoResult {
  removedCount: number;
  /** The records that were edited or used after the import. */
  keptCount: number;
}

export function countImportedRows({ rowCounts: { ready = 0, warning = 0 } }: ImportPlan): number {
  return ready + warning;
}

export function countSkippedRows({
  rowCounts: { invalid = 0, duplicate = 0 },
}: ImportPlan): number {
  return invalid + duplicate;
}

/** "12 clients and 15 vehicles", or "" if the plan adds nothing. */
export function formatPlannedRecords({ recordCounts }: ImportPlan): string {
  return (["client", "vehicle", "part", "supplier"] as const)
    .flatMap((entity) => {
      const recordCount = recordCounts[entity];
      return recordCount ? formatCount(recordCount, entity) : [];
    })
    .join(" and ");
}

export function formatUndoResult({ removedCount, keptCount }: UndoResult): string {
  const removal = `Removed ${formatCount(removedCount, "record")}.`;
  return keptCount > 0
    ? `${removal} Kept ${formatCount(keptCount, "record")} that you've used or edited.`
    : removal;
}
