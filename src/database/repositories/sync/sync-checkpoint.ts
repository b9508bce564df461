import type { Reader, Transaction } from "@/database/database";
import { syncCheckpoint } from "@/database/schema/sync";

const CHECKPOINT_ID = 1;

type SyncCheckpoint = Omit<typeof syncCheckpoint.$inferSelect, "id">;

const INITIAL_CHECKPOINT: SyncCheckpoint = {
  cursor: null,
  lastSyncedAt: null,
  pulledCount: 0,
  remainingCount: 0,
  needsMediaReupload: false,
};

export async function getSyncCheckpoint(reader: Reader): Promise<SyncCheckpoint> {
  const [checkpoint] = await reader.select().from(syncCheckpoint);
  return checkpoint ?? INITIAL_CHECKPOINT;
}

export async function updateSyncCheckpoint(
  tx: Transaction,
  changes: Partial<SyncCheckpoint>,
): Promise<void> {
  await tx
    .insert(syncCheckpoint)
    .values({ id: CHECKPOINT_ID, ...changes })
    .onConflictDoUpdate({ target: syncCheckpoint.id, set: changes });
}
