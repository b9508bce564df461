import { useNavigation } from "@react-navigation/native";

import { Badge } from "@/components/shared/badge";
import { ListRow } from "@/components/shared/list-row";
import { getTripDeductionCents, isUnrated, type RatedTrip } from "@/domain/expenses/mileage-log";
import {
  formatTripMiles,
  formatTripRoute,
  formatTripTitle,
  listMissingFields,
  TRIP_CATEGORY_LABELS,
} from "@/domain/expenses/trips";
import { formatMoney } from "@/domain/money";

interface TripRowProps {
  trip: RatedTrip;
}

function formatDeduction(trip: RatedTrip): string {
  const deductionCents = getTripDeductionCents(trip);
  if (deductionCents !== undefined) return formatMoney(deductionCents);
  return isUnrated(trip) ? "No rate" : TRIP_CATEGORY_LABELS[trip.data.category];
}

export function TripRow({ trip }: TripRowProps) {
  const navigation = useNavigation();
  const { id, data, ratePerMile, syncState } = trip;
  const missingField = listMissingFields(data).at(0);
  const rowProps = {
    title: formatTripTitle(data),
    subtitle: formatTripRoute(data.startAddr, data.endAddr),
    unsynced: syncState !== "synced",
    onPress: () => navigation.navigate("TripForm", { tripId: id }),
  };

  if (missingField) {
    return (
      <ListRow
        {...rowProps}
        value={missingField === "miles" ? undefined : formatTripMiles(data.miles)}
        trailing={<Badge label={`Add ${missingField}`} tone="warning" />}
      />
    );
  }

  return (
    <ListRow
      {...rowProps}
      value={formatTripMiles(data.miles)}
      valueCaption={formatDeduction(trip)}
      valueCaptionColor={ratePerMile ? "success" : "muted"}
    />
  );
}
