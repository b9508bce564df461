import { randomUUID } from "node:crypto";

import type { components } from "@/api/schema";
import type { SyncRecord } from "@/domain/records";

import { DEFAULT_TIMESTAMP } from "./defaults";

type Envelope = Omit<SyncRecord, "entity" | "data">;

/** Wraps `entity` and `data` in the envelope of a record's first version, with random ids. */
export function buildSyncRecord(
  fields: components["schemas"]["EntityData"] & Partial<Envelope>,
): SyncRecord {
  return {
    id: randomUUID(),
    revision: randomUUID(),
    ancestorRevisions: [],
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    deletedAt: null,
    ...fields,
  };
}
