import { randomUUID } from "node:crypto";

import type { SyncRecord } from "@/domain/records";

import { buildClient } from "./clients";
import { buildSyncRecord } from "./records";

/** The first version of a new client, in its wire form. */
export function buildFirstVersion(): SyncRecord {
  return buildSyncRecord({ entity: "client", data: buildClient() });
}

export function buildNextVersion(previous: SyncRecord, elapsedMs: number): SyncRecord {
  return {
    ...previous,
    revision: randomUUID(),
    ancestorRevisions: [...previous.ancestorRevisions, previous.revision],
    updatedAt: new Date(Date.parse(previous.updatedAt) + elapsedMs).toISOString(),
  };
}
