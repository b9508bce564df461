import { useEffect } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { useDatabase } from "@/hooks/database/database-provider";
import { useIsInForeground } from "@/hooks/device/use-is-in-foreground";
import { useIsOnline } from "@/hooks/device/use-is-online";
import { finalizeEndedTrips, reconcileTracking } from "@/session/trip-recording";
import { showToast } from "@/stores/toast-store";

import { useActiveTrip } from "./use-trips";

/** Keeps location tracking synchronized with this device's trip, and fills in addresses when online. */
export function useTripRecorder(): void {
  const adapters = useAdapters();
  const database = useDatabase();
  const activeTripId = useActiveTrip()?.id;
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    // Tracking can stop in the background, but cannot start there.
    if (activeTripId && !isInForeground) return;
    reconcileTracking({ adapters, database }).catch(() => {
      if (!activeTripId) return;
      showToast({
        message: "Your trip isn't being recorded. Turn on location, or end it and type the miles.",
        tone: "danger",
      });
    });
  }, [activeTripId, adapters, database, isInForeground]);

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    // A trip whose lookup fails stays flagged as incomplete, and the next run retries it.
    finalizeEndedTrips({ adapters, database }).catch(() => undefined);
  }, [activeTripId, adapters, database, isInForeground, isOnline]);
}
