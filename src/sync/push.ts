import type { ApiClient } from "@/api/api-client";
import { ApiError } from "@/api/api-error";
import type { RejectedRecord } from "@/api/api-types";
import { MAX_PUSH_RECORD_COUNT, pushRecords } from "@/api/sync-api";
import type { Reader, Transaction } from "@/database/database";
import { getRecord, updateRecord } from "@/database/records";
import { listQueuedRecords, markRecordRejected } from "@/database/repositories/sync/sync-queue";
import type { SyncRecord } from "@/domain/records";
import { sanitizeRecordText } from "@/domain/sync/record-text";
import { isDeepEqual } from "@/utils/equality";

import type { SyncContext } from "./sync-context";

/** In UTF-16 code units: at most 3 MB of UTF-8, well under the server's body limit of 16 MiB. */
export const MAX_BATCH_JSON_LENGTH = 1_000_000;

/**
 * A longer record could exceed that body limit, and is far above the record limit of 1 MiB. It is
 * rejected unsent, because the server may close the connection before its 413 can be read.
 */
const MAX_SENDABLE_JSON_LENGTH = 5_000_000;

const PAYLOAD_TOO_LARGE_STATUS = 413;

/** A record that exceeds the length limit by itself forms a batch of one. */
export async function readPendingBatch(reader: Reader): Promise<SyncRecord[]> {
  const batch: SyncRecord[] = [];
  let jsonLength = 0;
  for (const { record } of await listQueuedRecords(reader, "pending", MAX_PUSH_RECORD_COUNT)) {
    jsonLength += JSON.stringify(record).length;
    if (batch.length > 0 && jsonLength > MAX_BATCH_JSON_LENGTH) {
      break;
    }
    batch.push(record);
  }
  return batch;
}

function rejectAsTooLarge({ id, revision }: SyncRecord, detail: string): RejectedRecord {
  return { id, revision, error: `The record is too large: ${detail}` };
}

/** Halves a batch that the server or a proxy finds too large, so one record never blocks the rest. */
async function sendBatch(apiClient: ApiClient, batch: SyncRecord[]): Promise<RejectedRecord[]> {
  if (batch.length === 1 && JSON.stringify(batch).length > MAX_SENDABLE_JSON_LENGTH) {
    return [rejectAsTooLarge(batch[0], `its JSON length exceeds ${MAX_SENDABLE_JSON_LENGTH}`)];
  }
  try {
    const { rejectedRecords } = await pushRecords(apiClient, batch);
    return rejectedRecords;
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== PAYLOAD_TOO_LARGE_STATUS) {
      throw error;
    }
    if (batch.length === 1) {
      return [rejectAsTooLarge(batch[0], error.message)];
    }
    const middleIndex = Math.floor(batch.length / 2);
    return [
      ...(await sendBatch(apiClient, batch.slice(0, middleIndex))),
      ...(await sendBatch(apiClient, batch.slice(middleIndex))),
    ];
  }
}

/** The owner cannot edit a deleted record, so its text is corrected here, which queues it again. */
async function repairDeletedRecord(tx: Transaction, { entity, id }: SyncRecord): Promise<void> {
  const { data, deletedAt } = await getRecord(tx, entity, id);
  if (!deletedAt) return;
  const sanitizedData = sanitizeRecordText(data);
  if (!isDeepEqual(data, sanitizedData)) await updateRecord(tx, entity, id, sanitizedData);
}

/** Sends `batch` and marks the rejected rows. Accepted rows stay pending until a pull returns them. */
export async function pushBatch(
  { database, apiClient }: SyncContext,
  batch: SyncRecord[],
): Promise<void> {
  const rejectedRecords = await sendBatch(apiClient, batch);
  if (rejectedRecords.length === 0) {
    return;
  }
  const errorsByRevision = new Map(rejectedRecords.map(({ revision, error }) => [revision, error]));
  await database.write(async (tx) => {
    for (const record of batch) {
      const error = errorsByRevision.get(record.revision);
      if (error !== undefined) {
        await markRecordRejected(tx, record, error);
        await repairDeletedRecord(tx, record);
      }
    }
  });
}
