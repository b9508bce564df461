import dayjs from "dayjs";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { KeyValueRow } from "@/components/shared/key-value-row";
import { Text } from "@/components/shared/text";
import type { DailyTimeTotals } from "@/database/repositories/schedule/time-totals";
import { formatDuration } from "@/domain/date-format";
import type { DateRange } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { listDates } from "@/domain/schedule/calendar";
import { spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { sumBy } from "@/utils/collections";

const CHART_HEIGHT = 72;
const DAYS_PER_WEEK = 7;
const MAX_CHARTED_DAYS = 31;

interface TimeSummaryCardProps {
  range: DateRange;
  dailyTotals: DailyTimeTotals[];
}

export function TimeSummaryCard({ range, dailyTotals }: TimeSummaryCardProps) {
  const minutes = sumBy(dailyTotals, (day) => day.minutes);
  const billableMinutes = sumBy(dailyTotals, (day) => day.billableMinutes);
  const billableCents = sumBy(dailyTotals, (day) => day.billableCents);

  return (
    <Card>
      <DailyChart range={range} dailyTotals={dailyTotals} />
      <KeyValueRow
        label={`Billable · ${formatMoney(billableCents)}`}
        value={formatDuration(billableMinutes)}
        valueColor="link"
      />
      <KeyValueRow label="Not billable" value={formatDuration(minutes - billableMinutes)} />
      <KeyValueRow label="Total" value={formatDuration(minutes)} emphasized />
    </Card>
  );
}

/** One bar per day, with the billable part at its base. The list below gives the same figures. */
function DailyChart({ range, dailyTotals }: TimeSummaryCardProps) {
  const { colors, tones } = useTheme();
  const dates = listDates(range);
  const dayCount = dates.length;
  if (dayCount === 1 || dayCount > MAX_CHARTED_DAYS) return null;

  const isWeek = dayCount <= DAYS_PER_WEEK;
  const scale = CHART_HEIGHT / Math.max(1, ...dailyTotals.map(({ minutes }) => minutes));
  const labeledDates = isWeek ? dates : [range.startDate, range.endDate];

  return (
    <Column aria-hidden gap="xs" style={styles.chart}>
      <View style={[styles.bars, { gap: isWeek ? spacing.md : 3 }]}>
        {dates.map((date) => {
          const { minutes = 0, billableMinutes = 0 } =
            dailyTotals.find((day) => day.date === date) ?? {};
          return (
            <View
              key={date}
              style={[styles.bar, { height: minutes * scale, backgroundColor: colors.inputBorder }]}
            >
              <View
                style={{ height: billableMinutes * scale, backgroundColor: tones.info.accent }}
              />
            </View>
          );
        })}
      </View>
      <View style={styles.labels}>
        {labeledDates.map((date) => (
          <Text
            key={date}
            variant="small"
            color="muted"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={isWeek && styles.weekday}
          >
            {dayjs(date).format(isWeek ? "ddd" : "MMM D")}
          </Text>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: { marginBottom: spacing.sm },
  bars: { flexDirection: "row", alignItems: "flex-end", height: CHART_HEIGHT },
  bar: { flex: 1, justifyContent: "flex-end", minHeight: 2, overflow: "hidden", borderRadius: 4 },
  labels: { flexDirection: "row", justifyContent: "space-between", gap: spacing.md },
  weekday: { flex: 1 },
});
