import { Banner } from "@/components/shared/banner";
import { formatCount } from "@/utils/text";

interface IncompleteTripsBannerProps {
  tripCount: number;
  isFiltering: boolean;
  onToggleFilter: () => void;
}

export function IncompleteTripsBanner({
  tripCount,
  isFiltering,
  onToggleFilter,
}: IncompleteTripsBannerProps) {
  if (tripCount === 0) return null;

  return (
    <Banner
      tone="warning"
      icon="edit-note"
      message={`${formatCount(tripCount, "trip")} ${tripCount === 1 ? "needs" : "need"} details`}
      action={{ label: isFiltering ? "Show all" : "Show", onPress: onToggleFilter }}
    />
  );
}
