import { HeaderFigure } from "@/components/shared/header-figure";
import { SplitRow } from "@/components/shared/split-row";
import type { MileageSummary } from "@/domain/expenses/mileage-log";
import { formatRate } from "@/domain/expenses/mileage-rates";
import { formatMileCount } from "@/domain/expenses/trips";
import { formatMoney } from "@/domain/money";
import { formatFigure } from "@/utils/text";

import { YearButton } from "./year-button";

interface MileageHeaderProps {
  year: number;
  /** Undefined while loading. */
  summary: MileageSummary | undefined;
  onYearChange: (year: number) => void;
}

function formatCaption(summary: MileageSummary): string {
  const { businessMiles, rateTotals, unratedTripCount, parkingAndTollsCents } = summary;
  const rates = rateTotals.map(({ ratePerMile }) => formatRate(ratePerMile)).join(" and ");
  return [
    `${formatMileCount(businessMiles)} business miles`,
    rates && (unratedTripCount > 0 ? ", some without a rate" : ` at ${rates} a mile`),
    parkingAndTollsCents > 0 && `\nPlus ${formatMoney(parkingAndTollsCents)} in parking and tolls`,
  ]
    .filter(Boolean)
    .join("");
}

export function MileageHeader({ year, summary, onYearChange }: MileageHeaderProps) {
  return (
    <SplitRow trailing={<YearButton year={year} onChange={onYearChange} />}>
      <HeaderFigure
        label={`${year} deduction`}
        value={formatFigure(summary?.deductionCents, formatMoney)}
        caption={summary ? formatCaption(summary) : "From your business miles"}
      />
    </SplitRow>
  );
}
