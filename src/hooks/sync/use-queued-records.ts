import type { UseInfiniteQueryResult } from "@tanstack/react-query";

import {
  listOldestQueuedRecords,
  type QueuedRecord,
  type UnsyncedState,
} from "@/database/repositories/sync-queue";
import { syncedTables } from "@/database/schema/synced-tables";
import { useLocalPagedQuery } from "@/hooks/database/use-local-query";

import { syncKeys } from "./sync-keys";

export function useQueuedRecords(state: UnsyncedState): UseInfiniteQueryResult<QueuedRecord[]> {
  return useLocalPagedQuery({
    queryKey: syncKeys.queuedRecords(state),
    tables: Object.values(syncedTables),
    queryFn: (reader, page) => listOldestQueuedRecords(reader, state, page),
  });
}
