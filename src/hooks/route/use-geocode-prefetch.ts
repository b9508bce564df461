import { useEffect } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import { addDays } from "@/domain/dates";
import { useDatabase } from "@/hooks/database/database-provider";
import { useIsInForeground } from "@/hooks/device/use-is-in-foreground";
import { useIsOnline } from "@/hooks/device/use-is-online";
import { useVisits } from "@/hooks/schedule/use-visits";
import { useToday } from "@/hooks/time/use-today";

import { geocodeVisits } from "./geocode-visits";

const PREFETCH_DAYS = 7;
const RETRY_INTERVAL_MS = 60_000;

/** Geocodes the coming week's addresses while online, so that a route can be built offline. */
export function useGeocodePrefetch(): void {
  const database = useDatabase();
  const { location } = useAdapters();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const today = useToday();
  const { data: visits } = useVisits({ startDate: today, endDate: addDays(today, PREFETCH_DAYS) });

  useEffect(() => {
    if (!visits?.length || !isOnline || !isInForeground) return;
    // A cache write fails if the account closes meanwhile, which the user need not know.
    const prefetchGeocodes = () =>
      void geocodeVisits(database, location, visits, today).catch(() => undefined);
    prefetchGeocodes();
    const interval = setInterval(prefetchGeocodes, RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [database, location, visits, today, isOnline, isInForeground]);
}
