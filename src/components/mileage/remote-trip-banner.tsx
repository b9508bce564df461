import { useNavigation } from "@react-navigation/native";

import { Banner } from "@/components/shared/banner";
import type { Trip } from "@/domain/entities";
import { formatTripStart, formatTripTitle } from "@/domain/expenses/trips";
import { useToday } from "@/hooks/time/use-today";

interface RemoteTripBannerProps {
  /** A trip that another device is recording. */
  trip: Trip;
}

export function RemoteTripBanner({ trip: { id, data } }: RemoteTripBannerProps) {
  const navigation = useNavigation();
  const today = useToday();

  return (
    <Banner
      tone="info"
      icon="smartphone"
      message={`Another phone is recording "${formatTripTitle(data)}". ${formatTripStart(data.start, today)}.`}
      action={{
        label: "Enter miles",
        onPress: () => navigation.navigate("TripForm", { tripId: id }),
      }}
    />
  );
}
