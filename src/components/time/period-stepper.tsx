import dayjs from "dayjs";

import { IconButton } from "@/components/shared/icon-button";
import { Row } from "@/components/shared/row";
import { Text } from "@/components/shared/text";
import { formatDate, formatShortDate } from "@/domain/date-format";
import { addDays, type DateRange, type LocalDate, type Period } from "@/domain/dates";

interface PeriodStepperProps {
  period: Period;
  range: DateRange;
  today: LocalDate;
  /** Receives a date in the previous or the next period. */
  onChange: (date: LocalDate) => void;
}

function formatPeriod(period: Period, { startDate, endDate }: DateRange, today: LocalDate): string {
  switch (period) {
    case "day":
      return formatDate(startDate, today);
    case "week":
      return `${formatShortDate(startDate, today)} – ${formatShortDate(endDate, today)}`;
    case "month":
      return dayjs(startDate).format("MMMM YYYY");
    case "year":
      return dayjs(startDate).format("YYYY");
  }
}

export function PeriodStepper({ period, range, today, onChange }: PeriodStepperProps) {
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-left"
        accessibilityLabel={`Previous ${period}`}
        onPress={() => onChange(addDays(range.startDate, -1))}
      />
      <Text accessibilityRole="header" variant="title" align="center">
        {formatPeriod(period, range, today)}
      </Text>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={`Next ${period}`}
        onPress={() => onChange(addDays(range.endDate, 1))}
      />
    </Row>
  );
}
