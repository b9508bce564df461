import { useState } from "react";

import { IncompleteTripsBanner } from "@/components/mileage/incomplete-trips-banner";
import { MileageExportButton } from "@/components/mileage/mileage-export-button";
import { MileageHeader } from "@/components/mileage/mileage-header";
import { MileageSetupButtons } from "@/components/mileage/mileage-setup-buttons";
import { RateBanner } from "@/components/mileage/rate-banner";
import { RateSheet } from "@/components/mileage/rate-sheet";
import { RecordingCard } from "@/components/mileage/recording-card";
import { RemoteTripBanner } from "@/components/mileage/remote-trip-banner";
import { TripList } from "@/components/mileage/trip-list";
import { Button } from "@/components/shared/button";
import { EmptyState } from "@/components/shared/empty-state";
import { IconButton } from "@/components/shared/icon-button";
import { Screen } from "@/components/shared/screen";
import { getYear } from "@/domain/dates";
import { useRatePeriod } from "@/hooks/mileage/use-mileage-rates";
import { useStartTrip } from "@/hooks/mileage/use-trip-recording";
import { useActiveTrip, useMileageSummary, useRemoteTrips } from "@/hooks/mileage/use-trips";
import { useToday } from "@/hooks/time/use-today";
import type { RootScreenProps } from "@/navigation/types";

export function MileageScreen({ navigation, route }: RootScreenProps<"Mileage">) {
  const today = useToday();
  const { year = getYear(today), rateDate } = route.params ?? {};
  const { data: summary } = useMileageSummary(year);
  const editedPeriod = useRatePeriod(rateDate);
  const activeTrip = useActiveTrip();
  const remoteTrips = useRemoteTrips();
  const startTrip = useStartTrip();
  const [isFiltering, setIsFiltering] = useState(false);

  const incompleteTripIds = summary?.incompleteTripIds ?? [];
  if (isFiltering && incompleteTripIds.length === 0) setIsFiltering(false);

  const promptDate = summary?.unratedDate ?? (year === getYear(today) ? today : undefined);
  const addTrip = () => navigation.navigate("TripForm", {});

  return (
    <Screen
      title="Mileage"
      scrollable={false}
      scrollKey={`${year}/${activeTrip?.id}`}
      actions={
        <>
          <MileageExportButton year={year} />
          <IconButton icon="add" accessibilityLabel="Add trip" onPress={addTrip} />
        </>
      }
      headerContent={
        <MileageHeader
          year={year}
          summary={summary}
          onYearChange={(nextYear) => navigation.setParams({ year: nextYear })}
        />
      }
      footer={
        activeTrip ? undefined : (
          <Button
            label="Start trip"
            icon="navigation"
            loading={startTrip.isPending}
            onPress={() => startTrip.mutate({})}
          />
        )
      }
    >
      <TripList
        filter={{ year, tripIds: isFiltering ? incompleteTripIds : undefined }}
        header={
          <>
            {activeTrip ? <RecordingCard trip={activeTrip} /> : <MileageSetupButtons year={year} />}
            {remoteTrips.map((trip) => (
              <RemoteTripBanner key={trip.id} trip={trip} />
            ))}
            {promptDate && (
              <RateBanner
                date={promptDate}
                onPress={(date) => navigation.setParams({ rateDate: date })}
              />
            )}
            <IncompleteTripsBanner
              tripCount={incompleteTripIds.length}
              isFiltering={isFiltering}
              onToggleFilter={() => setIsFiltering(!isFiltering)}
            />
          </>
        }
        empty={
          !activeTrip && (
            <EmptyState
              icon="route"
              title={`No trips in ${year}`}
              message="Start a trip when you head out. Jackstand counts the miles, even with the screen off."
            >
              <Button label="Add a trip by hand" variant="tinted" onPress={addTrip} />
            </EmptyState>
          )
        }
      />
      {editedPeriod && (
        <RateSheet
          period={editedPeriod}
          onClose={() => navigation.setParams({ rateDate: undefined })}
        />
      )}
    </Screen>
  );
}
