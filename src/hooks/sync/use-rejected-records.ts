import type { UseQueryResult } from "@tanstack/react-query";

import { listQueuedRecords, type QueuedRecord } from "@/database/repositories/sync-queue";
import { syncedTables } from "@/database/schema/synced-tables";
import { useLocalQuery } from "@/hooks/database/use-local-query";

import { syncKeys } from "./sync-keys";

const MAX_LISTED_COUNT = 30;

export function useRejectedRecords(): UseQueryResult<QueuedRecord[]> {
  return useLocalQuery({
    queryKey: syncKeys.rejectedRecords,
    tables: Object.values(syncedTables),
    queryFn: (reader) => listQueuedRecords(reader, "rejected", MAX_LISTED_COUNT),
  });
}
