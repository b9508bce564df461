import { randomUUID } from "node:crypto";

import type { SyncRecord } from "@/domain/records";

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
