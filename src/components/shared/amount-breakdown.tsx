import { formatMoney } from "@/domain/money";
import type { Tone } from "@/theme/colors";
import { sumBy } from "@/utils/collections";
import { formatFigure } from "@/utils/text";

import { Column } from "./column";
import { HeaderFigure } from "./header-figure";
import { StackedBar } from "./stacked-bar";
import { StatRow } from "./stat-row";

interface AmountBreakdownProps {
  label: string;
  /** `cents` is undefined while it loads. */
  segments: readonly { label: string; tone: Tone; cents: number | undefined }[];
}

/** The sum of `segments` as a header figure, above their proportions and amounts. */
export function AmountBreakdown({ label, segments }: AmountBreakdownProps) {
  const isLoading = segments.some(({ cents }) => cents === undefined);
  const formatAmount = (cents = 0) => formatFigure(isLoading ? undefined : cents, formatMoney);

  return (
    <Column gap="sm">
      <HeaderFigure label={label} value={formatAmount(sumBy(segments, ({ cents = 0 }) => cents))} />
      <StackedBar segments={segments.map(({ cents = 0, tone }) => ({ value: cents, tone }))} />
      <StatRow
        stats={segments.map((segment) => ({
          label: segment.label,
          value: formatAmount(segment.cents),
        }))}
      />
    </Column>
  );
}
