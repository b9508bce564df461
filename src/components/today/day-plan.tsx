import { RouteCard } from "@/components/route/route-card";
import type { Stop } from "@/database/repositories/schedule/route-plans";
import { usePullProgress } from "@/hooks/sync/use-pull-progress";
import { useGettingStarted } from "@/hooks/today/use-getting-started";

import { GettingStartedCard } from "./getting-started-card";
import { NoStopsState } from "./no-stops-state";
import { StopList } from "./stop-list";

interface DayPlanProps {
  stops: readonly Stop[];
}

/** The day's route, and the getting-started list while the account is new. */
export function DayPlan({ stops }: DayPlanProps) {
  const { data: progress, isPending } = useGettingStarted();
  // An established account looks new until its records have been pulled.
  const isPulling = usePullProgress() !== undefined;
  const gettingStarted = progress && !isPulling && <GettingStartedCard progress={progress} />;

  if (stops.length > 0) {
    return (
      <>
        <RouteCard stops={stops} />
        <StopList stops={stops} />
        {gettingStarted}
      </>
    );
  }
  if (isPending || progress?.clientIds.length === 0) return gettingStarted;
  return (
    <>
      {gettingStarted}
      <NoStopsState />
    </>
  );
}
