import { Badge } from "@/components/shared/badge";
import { ListRow } from "@/components/shared/list-row";
import {
  formatRate,
  formatRatePeriod,
  getRateSource,
  type RatePeriod,
  type RateSource,
} from "@/domain/expenses/mileage-rates";

const SOURCE_LABELS: Record<RateSource, { subtitle: string; badge?: string }> = {
  owner: { subtitle: "Your rate" },
  bundled: { subtitle: "Standard rate" },
  suggested: { subtitle: "Suggested, not in use yet", badge: "Confirm" },
  missing: { subtitle: "No rate yet", badge: "Set rate" },
};

interface RateRowProps {
  period: RatePeriod;
  onPress: () => void;
}

export function RateRow({ period, onPress }: RateRowProps) {
  const { subtitle, badge } = SOURCE_LABELS[getRateSource(period)];
  const ratePerMile = period.ratePerMile ?? period.suggestedRatePerMile;

  return (
    <ListRow
      title={formatRatePeriod(period)}
      subtitle={subtitle}
      value={ratePerMile && formatRate(ratePerMile)}
      trailing={badge && <Badge label={badge} tone="warning" />}
      chevron
      onPress={onPress}
    />
  );
}
