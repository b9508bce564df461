import type { Database, Reader } from "@/database/database";
import { findRecords } from "@/database/records";
import { reviewConflict } from "@/database/repositories/sync/conflict-review";
import { type Conflict, listUnreviewedConflicts } from "@/database/repositories/sync/conflicts";
import type { StoredRecord, SyncRecord } from "@/domain/records";
import { groupBy, indexById } from "@/utils/collections";
import { isDeepEqual } from "@/utils/equality";

function hasSameContent(older: SyncRecord, current: StoredRecord | undefined): boolean {
  // Until the newer version has been pulled, the stored record can be the older version itself.
  if (!current || current.revision === older.revision) return false;
  return !older.deletedAt === !current.deletedAt && isDeepEqual(older.data, current.data);
}

async function listIdenticalConflicts(reader: Reader): Promise<Conflict[]> {
  const conflictsByEntity = groupBy(
    await listUnreviewedConflicts(reader),
    ({ olderVersion }) => olderVersion.entity,
  );
  const identicalConflicts: Conflict[] = [];
  for (const [entity, conflicts] of conflictsByEntity) {
    const recordIds = conflicts.map(({ olderVersion }) => olderVersion.id);
    const recordsById = indexById(await findRecords(reader, entity, recordIds));
    identicalConflicts.push(
      ...conflicts.filter(({ olderVersion }) =>
        hasSameContent(olderVersion, recordsById.get(olderVersion.id)),
      ),
    );
  }
  return identicalConflicts;
}

/** Marks as reviewed each conflict in which two devices made the same edit. */
export async function resolveIdenticalConflicts(database: Database): Promise<void> {
  const conflicts = await listIdenticalConflicts(database.reader);
  if (conflicts.length === 0) return;
  await database.write(async (tx) => {
    for (const { id } of conflicts) {
      await reviewConflict(tx, { conflictId: id, outcome: "kept_current" });
    }
  });
}
