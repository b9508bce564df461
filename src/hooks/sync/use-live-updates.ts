import { useEffect } from "react";
import { useStore } from "zustand";

import { useAdapters } from "@/adapters/adapters-context";
import { useIsInForeground } from "@/hooks/device/use-is-in-foreground";
import { useActiveSession } from "@/session/session-provider";
import { connectLiveUpdates } from "@/sync/live-updates";
import type { SyncPhase } from "@/sync/sync-scheduler";

const CONNECTED_PHASES: SyncPhase[] = ["idle", "syncing", "failed"];

/** Keeps the server's event socket open while the app is in the foreground and able to sync. */
export function useLiveUpdates(): void {
  const { server } = useAdapters();
  const { getTokens, syncScheduler } = useActiveSession();
  const isInForeground = useIsInForeground();
  const canSync = useStore(syncScheduler.store, ({ phase }) => CONNECTED_PHASES.includes(phase));

  useEffect(() => {
    if (!isInForeground || !canSync) {
      return undefined;
    }
    return connectLiveUpdates({
      server,
      getSessionToken: () => getTokens().sessionToken,
      requestSync: () => void syncScheduler.requestSync(),
    });
  }, [canSync, getTokens, isInForeground, server, syncScheduler]);
}
