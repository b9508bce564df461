import { Banner } from "@/components/shared/banner";
import type { LocalDate } from "@/domain/dates";
import { formatRate, formatRatePeriod } from "@/domain/expenses/mileage-rates";
import { useRatePeriod } from "@/hooks/mileage/use-mileage-rates";

interface RateBannerProps {
  date: LocalDate;
  onPress: (date: LocalDate) => void;
}

/** Prompts for the rate on `date`, if there is none. */
export function RateBanner({ date, onPress }: RateBannerProps) {
  const period = useRatePeriod(date);
  if (!period || period.ratePerMile) return null;

  const { suggestedRatePerMile } = period;
  const message = suggestedRatePerMile
    ? `Is ${formatRate(suggestedRatePerMile)} a mile right for ${formatRatePeriod(period)}?`
    : `Add the ${formatRatePeriod(period)} mileage rate to see your deduction.`;

  return (
    <Banner
      tone="warning"
      icon="paid"
      message={message}
      action={{ label: suggestedRatePerMile ? "Review" : "Set rate", onPress: () => onPress(date) }}
    />
  );
}
