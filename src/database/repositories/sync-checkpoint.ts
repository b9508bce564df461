import type { Reader, Transaction } from "@/database/database";
import { syncCheckpoint } from "@/database/schema/sync";

const CHECKPOINT_ID = 1;

export type SyncCheckpoint = Omit<typeof syncCheckpoint.$inferSelect, "id">;

export async function getSyncCheckpoint(reader: Reader): Promise<SyncCheckpoint> {
  const [checkpoint] = await reader
    .select({ cursor: syncCheckpoint.cursor, lastSyncedAt: syncCheckpoint.lastSyncedAt })
    .from(syncCheckpoint);
  return checkpoint ?? { cursor: null, lastSyncedAt: null };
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
