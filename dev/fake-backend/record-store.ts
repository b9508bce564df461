import { randomUUID } from "node:crypto";

import type { SyncRecord } from "@/domain/records";

import { broadcastPull } from "./events";
import type { Account } from "./state";

export function appendRecord(account: Account, record: SyncRecord): void {
  account.lastSequence += 1;
  // Deleting first moves the entry to the end of the map's iteration order.
  account.records.delete(record.id);
  account.records.set(record.id, { record, sequence: account.lastSequence });
}

/** Ends a transaction that appended records. */
export function commitWrites(account: Account): void {
  account.writeTokens.push(randomUUID());
  broadcastPull(account);
}
