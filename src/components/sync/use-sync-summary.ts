import { usePendingUploadCount } from "@/hooks/media/use-media-uploads";
import { useConflictCounts } from "@/hooks/sync/use-conflicts";
import { useSyncStatus } from "@/hooks/sync/use-sync-status";
import { useUnsyncedCountsByState } from "@/hooks/sync/use-unsynced-count";

import { summarizeSync, type SyncSummary } from "./sync-summary";

export function useSyncSummary(): SyncSummary {
  const status = useSyncStatus();
  const { data: recordCounts } = useUnsyncedCountsByState();
  const conflictCount = useConflictCounts().unreviewed;
  const uploadCount = usePendingUploadCount();
  return summarizeSync(status, recordCounts && { ...recordCounts, conflictCount, uploadCount });
}
