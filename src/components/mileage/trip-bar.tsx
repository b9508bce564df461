import { useNavigation } from "@react-navigation/native";

import { ActivityBar } from "@/components/shared/activity-bar";
import { Text } from "@/components/shared/text";
import type { Trip } from "@/domain/entities";
import { formatTripMiles, formatTripTitle, roundTrackMiles } from "@/domain/expenses/trips";
import { useEndTrip } from "@/hooks/mileage/use-trip-recording";
import { useTripTrack } from "@/hooks/mileage/use-trip-track";
import { useActiveTrip } from "@/hooks/mileage/use-trips";

/** The trip that this device is recording, above the tabs. */
export function TripBar() {
  const trip = useActiveTrip();
  return trip ? <TripBarRow trip={trip} /> : null;
}

interface TripBarRowProps {
  trip: Trip;
}

function TripBarRow({ trip }: TripBarRowProps) {
  const navigation = useNavigation();
  const track = useTripTrack(trip);
  const endTrip = useEndTrip();

  return (
    <ActivityBar
      icon="route"
      figure={
        <Text variant="title" color="onPrimary" tabular>
          {formatTripMiles(roundTrackMiles(track))}
        </Text>
      }
      title={formatTripTitle(trip.data)}
      openLabel="Open trip"
      onOpen={() => navigation.navigate("Mileage")}
      stopLabel="End trip"
      onStop={() => endTrip.mutate()}
    />
  );
}
