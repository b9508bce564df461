import { useEffect } from "react";
import { StyleSheet } from "react-native";

import { getDistanceStat } from "@/components/route/distance-stat";
import { RouteMap } from "@/components/route/route-map";
import { RouteResultBanners } from "@/components/route/route-result-banners";
import { RouteStopRow } from "@/components/route/route-stop-row";
import { TimeConflictBanner } from "@/components/route/time-conflict-banner";
import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { ListGroup } from "@/components/shared/list-group";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { StatRow } from "@/components/shared/stat-row";
import { NoStopsState } from "@/components/today/no-stops-state";
import {
  filterOpenStops,
  findTimeConflict,
  isInTimeOrder,
  moveStop,
} from "@/domain/schedule/stops";
import { useIsOnline } from "@/hooks/device/use-is-online";
import { useBuildRoute } from "@/hooks/route/use-build-route";
import { useSaveRoutePlan, useStops } from "@/hooks/route/use-stops";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";
import { radius } from "@/theme/metrics";

export function RouteScreen({ route }: RootScreenProps<"Route">) {
  const { buildsOnOpen } = route.params;
  const today = useToday();
  const isOnline = useIsOnline();
  const stopsQuery = useStops(today);
  const { mutate: saveRoutePlan } = useSaveRoutePlan(today);
  const { mutate: buildRoute, data: result, isPending, reset: clearResult } = useBuildRoute(today);
  const stops = stopsQuery.data ?? [];
  const awaitsGeocoding = stops.some(
    ({ address, coordinates, isAddressUnknown }) => address && !coordinates && !isAddressUnknown,
  );
  const stats = [
    { value: `${filterOpenStops(stops).length} of ${stops.length}`, label: "Stops left" },
    getDistanceStat(stops),
  ].filter((stat) => stat !== undefined);

  useEffect(() => {
    if (buildsOnOpen) buildRoute();
  }, [buildsOnOpen, buildRoute]);

  function saveOrder(stopIds: string[]) {
    saveRoutePlan(stopIds, { onSuccess: clearResult });
  }

  if (stops.length === 0) {
    return (
      <Screen title="Route">
        <QueryView query={stopsQuery}>{() => <NoStopsState />}</QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      title="Route"
      headerContent={<StatRow stats={stats} />}
      footer={
        <ButtonRow>
          {!isInTimeOrder(stops) && (
            <Button
              label="Order by time"
              icon="schedule"
              variant="tinted"
              onPress={() => saveOrder([])}
            />
          )}
          <Button label="Build route" icon="alt-route" loading={isPending} onPress={buildRoute} />
        </ButtonRow>
      }
    >
      <RouteMap stops={stops} style={styles.map} />
      {result && (
        <>
          <RouteResultBanners result={result} onUndo={() => saveOrder(result.previousStopIds)} />
          <TimeConflictBanner stops={stops} />
        </>
      )}
      {awaitsGeocoding && !isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off"
          message="New addresses go on the map once you're back online."
        />
      )}
      <ListGroup>
        {stops.map((stop, index) => (
          <RouteStopRow
            key={stop.id}
            stop={stop}
            stopCount={stops.length}
            conflictingStop={findTimeConflict(stops, stop)}
            onMove={(offset) => saveOrder(moveStop(stops, index, index + offset))}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 156, overflow: "hidden", borderRadius: radius.card },
});
