import { useCallback } from "react";

import { useActiveSession } from "@/session/session-provider";

/** The returned function resolves when the run ends; `useSyncStatus` reports a failure. */
export function useRequestSync(): () => Promise<void> {
  const { syncScheduler } = useActiveSession();
  return useCallback(() => syncScheduler.requestSync(), [syncScheduler]);
}
