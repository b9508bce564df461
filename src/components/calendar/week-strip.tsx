import dayjs from "dayjs";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { formatLongDate } from "@/domain/date-format";
import type { DateRange, LocalDate } from "@/domain/dates";
import { listDates } from "@/domain/schedule/calendar";
import { calculateDayLayout } from "@/domain/schedule/calendar-layout";
import type { Visit } from "@/domain/schedule/visits";
import { radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { formatCount, joinDetails } from "@/utils/text";

import { GRID_MAX_FONT_SCALE, HOUR_AXIS_WIDTH } from "./grid-metrics";

interface WeekStripProps {
  week: DateRange;
  today: LocalDate;
  /** Undefined above the week grid, where the strip labels the columns. */
  selectedDate: LocalDate | undefined;
  visits: readonly Visit[];
  onSelect: (date: LocalDate) => void;
}

const MAX_DOT_COUNT = 4;
const DOT_SIZE = 5;
const DATE_SIZE = 34;

export function WeekStrip({ week, today, selectedDate, visits, onSelect }: WeekStripProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.strip, selectedDate ? styles.dayInsets : styles.weekInsets]}>
      {listDates(week).map((date) => {
        const blocks = calculateDayLayout(visits, date);
        const hasOverlap = blocks.some((block) => block.hasOverlap);
        const isSelected = date === selectedDate;
        const isToday = date === today;
        return (
          <Touchable
            key={date}
            accessibilityLabel={joinDetails([
              formatLongDate(date),
              formatCount(blocks.length, "visit"),
              hasOverlap && "Some overlap",
            ])}
            aria-selected={isSelected}
            onPress={() => onSelect(date)}
            style={styles.day}
          >
            <Text
              variant="small"
              color={isToday ? "link" : "muted"}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {dayjs(date).format("ddd")}
            </Text>
            <View
              style={[
                styles.date,
                isToday && !isSelected && [styles.today, { borderColor: colors.link }],
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
                {dayjs(date).date()}
              </Text>
            </View>
            <View style={styles.dots}>
              {blocks.slice(0, MAX_DOT_COUNT).map(({ visit }) => (
                <View
                  key={visit.id}
                  style={[
                    styles.dot,
                    { backgroundColor: hasOverlap ? colors.danger : colors.link },
                  ]}
                />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: "row", paddingBottom: spacing.sm },
  dayInsets: { paddingHorizontal: spacing.sm },
  weekInsets: { paddingLeft: HOUR_AXIS_WIDTH },
  day: { flex: 1, alignItems: "center", gap: spacing.xs, paddingTop: spacing.xs },
  date: {
    width: DATE_SIZE,
    height: DATE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: DATE_SIZE / 2,
  },
  today: { borderWidth: 1.5 },
  dots: { flexDirection: "row", gap: 2, height: DOT_SIZE },
  dot: { width: DOT_SIZE, borderRadius: radius.pill },
});
