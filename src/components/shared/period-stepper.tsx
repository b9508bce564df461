import { StyleSheet } from "react-native";

import { formatPeriod } from "@/domain/date-format";
import { addDays, type DateRange, type LocalDate, type Period } from "@/domain/dates";
import { spacing } from "@/theme/metrics";

import { Column } from "./column";
import { IconButton } from "./icon-button";
import { Row } from "./row";
import { Text } from "./text";

export interface PeriodStepperProps {
  period: Period;
  range: DateRange;
  today: LocalDate;
  /** Replaces the centered title with a figure's label, and moves both arrows to its right. */
  label?: string;
  /** Disables stepping past the period that contains this date. */
  maxDate?: LocalDate;
  /** Receives a date in the previous or the next period. */
  onChange: (date: LocalDate) => void;
}

export function PeriodStepper({
  period,
  range,
  today,
  label,
  maxDate,
  onChange,
}: PeriodStepperProps) {
  const previousButton = (
    <IconButton
      icon="chevron-left"
      accessibilityLabel={`Previous ${period}`}
      onPress={() => onChange(addDays(range.startDate, -1))}
    />
  );
  const nextButton = (
    <IconButton
      icon="chevron-right"
      accessibilityLabel={`Next ${period}`}
      disabled={maxDate !== undefined && range.endDate >= maxDate}
      onPress={() => onChange(addDays(range.endDate, 1))}
    />
  );

  if (label) {
    return (
      <Row gap="none" style={styles.compact}>
        <Column grow style={styles.label}>
          <Text accessibilityRole="header" variant="caption" color="muted">
            {label}
          </Text>
        </Column>
        {previousButton}
        {nextButton}
      </Row>
    );
  }

  return (
    <Row justify="space-between">
      {previousButton}
      <Text accessibilityRole="header" variant="title" align="center">
        {formatPeriod(period, range, today)}
      </Text>
      {nextButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The arrows' touch targets extend past the line of text without adding to its height.
  compact: { marginVertical: -spacing.md, marginRight: -spacing.md, zIndex: 1 },
  label: { paddingVertical: spacing.md },
});
