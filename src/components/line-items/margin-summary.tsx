import { StatRow } from "@/components/shared/stat-row";
import { calculateDocumentMargin, type CostedLine } from "@/domain/billing/margin";
import { formatPercent } from "@/domain/decimal";
import { formatMoney } from "@/domain/money";
import { formatFigure } from "@/utils/text";

interface MarginSummaryProps {
  lineItems: readonly CostedLine[];
  discountCents?: number;
  totalLabel: string;
  /** Defaults to the price of the lines, after the discount and before tax. */
  totalCents?: number;
}

/** For the owner only: it reveals the cost. */
export function MarginSummary({
  lineItems,
  discountCents = 0,
  totalLabel,
  totalCents,
}: MarginSummaryProps) {
  const { costCents, profitCents, marginPercent } = calculateDocumentMargin({
    lineItems,
    discountCents,
  });

  return (
    <StatRow
      stats={[
        { label: totalLabel, value: formatMoney(totalCents ?? costCents + profitCents) },
        { label: "Profit", value: formatMoney(profitCents) },
        { label: "Margin", value: formatFigure(marginPercent, formatPercent) },
      ]}
    />
  );
}
