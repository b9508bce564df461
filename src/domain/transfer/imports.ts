import type { ImportKind } from "@/domain/entities";
import type { EntityData } from "@/domain/records";
import { formatCount } from "@/utils/text";

/** Each entity comes before those that refer to it. */
export const IMPORTED_ENTITIES = ["client", "vehicle", "supplier", "part", "stockCount"] as const;

export type ImportedEntity = (typeof IMPORTED_ENTITIES)[number];

export interface PlannedRecord<E extends ImportedEntity> {
  id: string;
  data: EntityData<E>;
}

export type PlannedRecords = { [E in ImportedEntity]?: PlannedRecord<E>[] };

/** A `ready` or `warning` row is imported; a `duplicate` or `invalid` row is left out. */
export type RowStatus = "ready" | "warning" | "duplicate" | "invalid";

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

/** What importing a file would do. */
export interface ImportPlan {
  kind: ImportKind;
  fileName: string;
  rows: PlannedRow[];
  records: PlannedRecords;
}

export interface UndoResult {
  removedCount: number;
  /** The records that were edited or used after the import. */
  keptCount: number;
}

export function countImportedRows({ rows }: ImportPlan): number {
  return rows.filter(({ status }) => status === "ready" || status === "warning").length;
}

/** "12 clients and 15 vehicles", or "" if the plan adds nothing. */
export function formatPlannedRecords({ records }: ImportPlan): string {
  return (["client", "vehicle", "part", "supplier"] as const)
    .flatMap((entity) => {
      const recordCount = records[entity]?.length;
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
