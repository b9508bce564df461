import type { Stop } from "@/database/repositories/schedule/route-plans";
import { filterOpenStops, findCurrentStop, findTimeConflict } from "@/domain/schedule/stops";

import { StopCard } from "./stop-card";

interface StopListProps {
  stops: readonly Stop[];
}

/** Those of `stops` that are not done. */
export function StopList({ stops }: StopListProps) {
  const currentStop = findCurrentStop(stops);

  return filterOpenStops(stops).map((stop) => (
    <StopCard
      key={stop.id}
      stop={stop}
      isCurrent={stop === currentStop}
      hasTimeConflict={findTimeConflict(stops, stop) !== undefined}
    />
  ));
}
