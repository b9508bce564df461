import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import { buildRoute, type BuiltRoute } from "@/database/repositories/schedule/route-plans";
import { listVisits } from "@/database/repositories/schedule/visits";
import { getPeriodRange, type LocalDate } from "@/domain/dates";
import { useDatabase } from "@/hooks/database/database-provider";
import { showWriteError } from "@/hooks/database/use-local-mutation";

import { geocodeVisits } from "./geocode-visits";

/** On a weak signal, the route is built from the coordinates that are cached by then. */
const GEOCODING_TIMEOUT_MS = 10_000;

export interface RouteBuildResult extends BuiltRoute {
  locationStatus: "available" | "denied" | "unavailable";
}

export function useBuildRoute(today: LocalDate): UseMutationResult<RouteBuildResult, Error, void> {
  const database = useDatabase();
  const { location } = useAdapters();

  async function geocodeStops(): Promise<void> {
    const visits = await listVisits(database.reader, getPeriodRange(today, "day"));
    await new Promise<void>((resolve, reject) => {
      const timeout = setTimeout(resolve, GEOCODING_TIMEOUT_MS);
      geocodeVisits(database, location, visits, today)
        .then(resolve, reject)
        .finally(() => clearTimeout(timeout));
    });
  }

  async function locateAndBuildRoute(): Promise<RouteBuildResult> {
    // Android's geocoder also requires the permission.
    const permission = await location.requestPermission();
    const [position] = await Promise.all([location.getCurrentPosition(), geocodeStops()]);
    const route = await database.write((tx) => buildRoute(tx, today, position));
    if (position) return { ...route, locationStatus: "available" };
    return { ...route, locationStatus: permission === "denied" ? "denied" : "unavailable" };
  }

  return useMutation<RouteBuildResult, Error, void>({
    mutationFn: locateAndBuildRoute,
    onError: showWriteError,
  });
}
