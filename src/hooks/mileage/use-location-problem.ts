import { useQuery } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import type { LocationAdapter } from "@/adapters/location/location-adapter";
import { useIsInForeground } from "@/hooks/device/use-is-in-foreground";

/** Why a trip cannot be recorded. */
export type LocationProblem = "denied" | "approximate" | "disabled";

export const LOCATION_PROBLEM_KEY = ["location", "problem"];

export async function findLocationProblem(
  location: LocationAdapter,
): Promise<LocationProblem | null> {
  if (!(await location.hasServicesEnabled())) return "disabled";
  const permission = await location.getPermission();
  return permission === "denied" || permission === "approximate" ? permission : null;
}

/** Checks again whenever the app returns to the foreground, as it does from the system settings. */
export function useLocationProblem(): LocationProblem | null {
  const { location } = useAdapters();
  const { data } = useQuery({
    queryKey: LOCATION_PROBLEM_KEY,
    queryFn: () => findLocationProblem(location),
    enabled: useIsInForeground(),
  });
  return data ?? null;
}
