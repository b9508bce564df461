import type { BulkPageTrailer, PullResponse } from "@/api/api-types";
import type { SyncRecord } from "@/domain/records";
import { groupBy } from "@/utils/collections";

function formatHeader(record: SyncRecord): string {
  const { id, revision, createdAt, updatedAt, deletedAt } = record;
  const ancestors = JSON.stringify(record.ancestorRevisions);
  return `${id}${revision}${createdAt}${updatedAt}${deletedAt ?? ""}${ancestors}`;
}

export function formatBulkLine(records: SyncRecord[]): string {
  const members = records.map((record) => [formatHeader(record), record.data]);
  return JSON.stringify(Object.fromEntries(members));
}

export function formatBulkPage({ records, ...position }: PullResponse): string {
  const recordsByEntity = groupBy(records, ({ entity }) => entity);
  const trailer: BulkPageTrailer = {
    lineEntities: [...recordsByEntity.keys()],
    recordCount: records.length,
    ...position,
  };
  const lines = [...recordsByEntity.values()].map(formatBulkLine);
  return [...lines, JSON.stringify(trailer)].join("\n");
}
