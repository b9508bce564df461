import { useStore } from "zustand";

import { getSyncCheckpoint } from "@/database/repositories/sync/sync-checkpoint";
import { syncCheckpoint } from "@/database/schema/sync";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { useActiveSession } from "@/session/session-provider";
import type { SchedulerState } from "@/sync/sync-scheduler";

interface SyncStatus extends SchedulerState {
  lastSyncedAt: string | undefined;
  /** Whether this device has ever pulled to the end. Until then a missing record may still arrive. */
  hasCompletedFirstSync: boolean;
}

export function useSyncStatus(): SyncStatus {
  const schedulerState = useStore(useActiveSession().syncScheduler.store);
  const { data } = useLocalQuery({
    queryKey: ["sync", "lastSyncedAt"],
    tables: [syncCheckpoint],
    queryFn: async (reader) => (await getSyncCheckpoint(reader)).lastSyncedAt,
  });
  const lastSyncedAt = data ?? undefined;
  return { ...schedulerState, lastSyncedAt, hasCompletedFirstSync: lastSyncedAt !== undefined };
}
