import { v5 as createUuidV5, version as getUuidVersion } from "uuid";

import type { SyncRecord } from "@/domain/records";
import { toSyncRecord } from "@/domain/sync/record-versions";

import type { DemoRecord } from "./demo-record";

/** The app's revisions are random (version 4), so a version 5 revision came from the seeder. */
function isSeededVersion(record: SyncRecord): boolean {
  return getUuidVersion(record.revision) === 5;
}

/**
 * Returns the versions to push: records that the account lacks, and seeded records whose data has
 * changed, as relative dates do each day. A record that was edited in the app is left unchanged.
 */
export function buildDemoVersions(
  demoRecords: DemoRecord[],
  storedRecords: SyncRecord[],
  now: Date,
): SyncRecord[] {
  const storedById = new Map(storedRecords.map((record) => [record.id, record]));

  return demoRecords.flatMap(({ entity, id, data, createdAt }) => {
    const revision = createUuidV5(JSON.stringify(data), id);
    const stored = storedById.get(id);
    if (stored && (stored.revision === revision || !isSeededVersion(stored))) {
      return [];
    }
    return toSyncRecord(entity, {
      id,
      revision,
      ancestorRevisions: stored ? [stored.revision] : [],
      createdAt: createdAt ?? stored?.createdAt ?? now.toISOString(),
      updatedAt: now.toISOString(),
      deletedAt: null,
      syncState: "pending",
      data,
    });
  });
}
