import { randomUUID } from "node:crypto";

import type { BulkPage } from "@/api/sync-api";
import type { SyncRecord } from "@/domain/records";
import { groupBy } from "@/utils/collections";
import { formatBulkLine } from "@dev/fake-backend/bulk-page";

import { buildClient } from "./clients";
import { DEFAULT_TIMESTAMP } from "./defaults";

type ClientRecord = Extract<SyncRecord, { entity: "client" }>;

/** The first version of a client, in its wire form. */
export function buildSyncRecord(overrides: Partial<ClientRecord> = {}): ClientRecord {
  return {
    entity: "client",
    id: randomUUID(),
    revision: randomUUID(),
    ancestorRevisions: [],
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    deletedAt: null,
    data: buildClient(),
    ...overrides,
  };
}

export function buildNextVersion(previous: ClientRecord, elapsedMs: number): ClientRecord {
  return {
    ...previous,
    revision: randomUUID(),
    ancestorRevisions: [...previous.ancestorRevisions, previous.revision],
    updatedAt: new Date(Date.parse(previous.updatedAt) + elapsedMs).toISOString(),
  };
}

/** A page of a first sync, followed by `remainingCount` more records. */
export function buildBulkPage(records: SyncRecord[], remainingCount: number): BulkPage {
  const groups = [...groupBy(records, ({ entity }) => entity)].map(([entity, group]) => ({
    entity,
    lines: [formatBulkLine(group)],
  }));
  const position = {
    cursor: `before-${remainingCount}`,
    hasMore: remainingCount > 0,
    remainingCount,
  };
  return { groups, recordCount: records.length, ...position };
}
