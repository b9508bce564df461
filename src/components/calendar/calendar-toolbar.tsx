import dayjs from "dayjs";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useAdapters } from "@/adapters/adapters-context";
import { Icon } from "@/components/shared/icon";
import { IconButton } from "@/components/shared/icon-button";
import { Row } from "@/components/shared/row";
import { SegmentedControl } from "@/components/shared/segmented-control";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { type LocalDate, parseLocalDate, toLocalDate } from "@/domain/dates";
import { type CalendarPeriod, shiftDate } from "@/domain/schedule/calendar";
import { layout, spacing } from "@/theme/metrics";

import { GRID_MAX_FONT_SCALE } from "./grid-metrics";

interface CalendarToolbarProps {
  date: LocalDate;
  period: CalendarPeriod;
  onDateChange: (date: LocalDate) => void;
  onPeriodChange: (period: CalendarPeriod) => void;
}

const PERIOD_OPTIONS = [
  { value: "day", label: "Day" },
  { value: "week", label: "Week" },
] as const;

export function CalendarToolbar({
  date,
  period,
  onDateChange,
  onPeriodChange,
}: CalendarToolbarProps) {
  const { DatePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmDate(pickedDate: Date) {
    setIsPickerOpen(false);
    onDateChange(toLocalDate(pickedDate));
  }

  return (
    <Row gap="none" justify="space-between" wrap style={styles.toolbar}>
      <Row gap="none">
        <IconButton
          icon="chevron-left"
          accessibilityLabel="Previous week"
          onPress={() => onDateChange(shiftDate(date, "week", -1))}
        />
        <Touchable
          accessibilityLabel="Jump to a date"
          onPress={() => setIsPickerOpen(true)}
          style={styles.monthButton}
        >
          <Text variant="figure" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
            {dayjs(date).format("MMM YYYY")}
          </Text>
          <Icon name="arrow-drop-down" size={20} color="muted" />
        </Touchable>
        <IconButton
          icon="chevron-right"
          accessibilityLabel="Next week"
          onPress={() => onDateChange(shiftDate(date, "week", 1))}
        />
      </Row>
      <View style={styles.periodControl}>
        <SegmentedControl<CalendarPeriod>
          accessibilityLabel="Calendar view"
          options={PERIOD_OPTIONS}
          value={period}
          maxFontScale={GRID_MAX_FONT_SCALE}
          onChange={onPeriodChange}
        />
      </View>
      {isPickerOpen && (
        <DatePicker
          mode="date"
          value={parseLocalDate(date)}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingLeft: spacing.xs, paddingRight: layout.gutter, paddingBottom: spacing.xs },
  monthButton: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    // Fits the widest month, so that "Next week" keeps its position.
    minWidth: 108,
    minHeight: layout.touchTarget,
  },
  periodControl: { width: 124 },
});
