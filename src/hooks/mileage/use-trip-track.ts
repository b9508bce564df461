import { skipToken, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useAdapters } from "@/adapters/adapters-context";
import type { Coordinates } from "@/domain/coordinates";
import type { Trip } from "@/domain/entities";
import { summarizeTripTrack } from "@/domain/expenses/trips";
import type { TrackSummary } from "@/domain/trip-distance";
import { useIsInForeground } from "@/hooks/device/use-is-in-foreground";
import { useIsOnline } from "@/hooks/device/use-is-online";

/** The track so far of the trip that this device is recording. It is not read in the background. */
export function useTripTrack({ id, data: { start } }: Trip): TrackSummary {
  const { location } = useAdapters();
  const isInForeground = useIsInForeground();
  const { data: track, refetch } = useQuery({
    queryKey: ["location", "track", id, start],
    queryFn: async () => summarizeTripTrack(start, await location.readTrack(id)),
    enabled: isInForeground,
  });

  useEffect(() => {
    if (!isInForeground) return undefined;
    return location.subscribeToFixes(() => void refetch());
  }, [isInForeground, location, refetch]);

  return track ?? { miles: 0 };
}

export function useAddressAt(position: Coordinates | undefined): string | undefined {
  const { location } = useAdapters();
  const { data: address } = useQuery({
    queryKey: ["location", "address", position],
    queryFn: position ? async () => (await location.reverseGeocode(position)) ?? null : skipToken,
    enabled: useIsOnline(),
    staleTime: Infinity,
  });
  return address ?? undefined;
}
