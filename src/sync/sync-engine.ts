import type { SyncRecord } from "@/domain/records";

import { resolveIdenticalConflicts } from "./identical-conflicts";
import { pullChanges } from "./pull";
import { pushBatch, readPendingBatch } from "./push";
import type { SyncContext } from "./sync-context";

/** The server accepted a batch and then did not return it, as when it is restored in between. */
export class UnconfirmedPushError extends Error {
  override readonly name = "UnconfirmedPushError";
}

function isSameBatch(batch: SyncRecord[], other: SyncRecord[]): boolean {
  return (
    batch.length === other.length &&
    batch.every(({ revision }, index) => revision === other[index].revision)
  );
}

/**
 * Pushes a batch and pulls to the end until nothing is pending. It can be interrupted at any point
 * and called again, but calls for one database must not overlap.
 */
export async function syncRecords(context: SyncContext): Promise<void> {
  let batch = await readPendingBatch(context.database.reader);
  do {
    if (batch.length > 0) {
      await pushBatch(context, batch);
    }
    await pullChanges(context);
    await resolveIdenticalConflicts(context.database);

    const pushedBatch = batch;
    batch = await readPendingBatch(context.database.reader);
    if (batch.length > 0 && isSameBatch(batch, pushedBatch)) {
      // Failing hands the retry to the scheduler's backoff.
      throw new UnconfirmedPushError(
        `The pull confirmed none of the ${batch.length} pushed records`,
      );
    }
  } while (batch.length > 0);
}
