import type { Period } from "@/domain/dates";

import { toChoiceOptions } from "./choice-options";
import { SegmentedControl } from "./segmented-control";

const PERIOD_LABELS: Record<Period, string> = {
  day: "Day",
  week: "Week",
  month: "Month",
  quarter: "Quarter",
  year: "Year",
};

interface PeriodControlProps {
  periods: readonly Period[];
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodControl({ periods, ...choiceProps }: PeriodControlProps) {
  const options = toChoiceOptions(periods, PERIOD_LABELS);
  return <SegmentedControl {...choiceProps} accessibilityLabel="Period" options={options} />;
}
