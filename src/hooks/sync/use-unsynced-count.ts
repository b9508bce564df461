import type { UseQueryResult } from "@tanstack/react-query";

import { countUnsyncedRecords, type UnsyncedCounts } from "@/database/repositories/sync/sync-queue";
import { syncedTables } from "@/database/schema/synced-tables";
import { useLocalQuery } from "@/hooks/database/use-local-query";

export function useUnsyncedCountsByState(): UseQueryResult<UnsyncedCounts> {
  return useLocalQuery({
    queryKey: ["sync", "unsyncedCounts"],
    tables: Object.values(syncedTables),
    queryFn: countUnsyncedRecords,
  });
}

/** The number of records whose latest version exists only on this device. */
export function useUnsyncedCount(): number {
  const { data: counts } = useUnsyncedCountsByState();
  return counts ? counts.pending + counts.rejected : 0;
}
