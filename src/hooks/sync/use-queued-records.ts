import type { UseInfiniteQueryResult } from "@tanstack/react-query";

import {
  listOldestQueuedRecords,
  type QueuedRecord,
  type UnsyncedState,
} from "@/database/repositories/sync/sync-queue";
import { syncedTables } from "@/database/schema/synced-tables";
import { useLocalPagedQuery } from "@/hooks/database/use-local-query";

export function useQueuedRecords(state: UnsyncedState): UseInfiniteQueryResult<QueuedRecord[]> {
  return useLocalPagedQuery({
    queryKey: ["sync", "queuedRecords", state],
    tables: Object.values(syncedTables),
    queryFn: (reader, page) => listOldestQueuedRecords(reader, state, page),
  });
}
