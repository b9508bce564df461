import type { ApiClient } from "@/api/api-client";
import { createRecord, updateRecord } from "@/database/records";
import { toInstant } from "@/domain/dates";
import type { EntityData, EntityName, StoredRecord } from "@/domain/records";
import type { SyncContext } from "@/sync/sync-context";
import { openTestDatabase } from "@test/storage/test-database";

/** A database whose clock stands at `time` on 2027-01-08. It syncs only when a test syncs it. */
export async function createOfflineDevice(apiClient: ApiClient, time = "09:00") {
  const clock = { time };
  const database = await openTestDatabase({
    getNow: () => new Date(toInstant("2027-01-08", clock.time)),
  });
  return { apiClient, database, clock };
}

export function addRecord<E extends EntityName>(
  { database }: SyncContext,
  entity: E,
  data: EntityData<E>,
): Promise<StoredRecord<E>> {
  return database.write((tx) => createRecord(tx, entity, data));
}

export async function editNotes(
  { database }: SyncContext,
  clientId: string,
  notes: string,
): Promise<void> {
  await database.write((tx) => updateRecord(tx, "client", clientId, { notes }));
}
