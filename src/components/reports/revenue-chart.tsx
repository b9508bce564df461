import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart } from "react-native-gifted-charts";

import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { formatDateRange } from "@/domain/date-format";
import type { DateRange, LocalDate } from "@/domain/dates";
import { formatMoney } from "@/domain/money";
import { calculateAxisStepCents, formatAxisAmount } from "@/domain/reports/chart-axis";
import type { RevenueBucket } from "@/domain/reports/report-periods";
import { radius } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

const PLOT_HEIGHT = 104;
/** BarChart leaves this much space above its top rule. */
const PLOT_TOP = 10;
const LABEL_ROW_HEIGHT = 22;
const AXIS_WIDTH = 42;
const AXIS_LABEL_HEIGHT = 16;
const SECTION_COUNT = 2;
const BAR_WIDTH_RATIO = 0.62;
const BAR_RADIUS = 4;
const MIN_BAR_HEIGHT = 3;
/** Narrower columns show only the first letter of their label. */
const MIN_LABEL_WIDTH = 28;

interface RevenueChartProps {
  buckets: readonly RevenueBucket[];
  /** The start date of the bar to emphasize. Defaults to the highest bar. */
  selectedDate?: LocalDate;
  onPressRange: (range: DateRange) => void;
}

/** BarChart draws the bars. Each column is a button over it, for touch and screen readers. */
export function RevenueChart({ buckets, selectedDate, onPressRange }: RevenueChartProps) {
  const { colors, tones } = useTheme();
  const [plotWidth, setPlotWidth] = useState(0);
  const columnWidth = plotWidth / buckets.length;
  const barGap = columnWidth * (1 - BAR_WIDTH_RATIO);
  const highestCents = Math.max(...buckets.map(({ revenueCents }) => revenueCents));
  const stepCents = calculateAxisStepCents(highestCents, SECTION_COUNT);
  const heightPerCent = PLOT_HEIGHT / (stepCents * SECTION_COUNT);
  const isEmpty = buckets.every(({ revenueCents }) => revenueCents === 0);

  function getBarColor({ range, revenueCents }: RevenueBucket): string {
    if (revenueCents < 0) return tones.danger.accent;
    if (revenueCents === 0) return colors.track;
    const isEmphasized = selectedDate
      ? range.startDate === selectedDate
      : revenueCents === highestCents;
    return isEmphasized ? colors.chartBarEmphasized : colors.chartBar;
  }

  const bars = buckets.map((bucket) => ({
    value: Math.max(bucket.revenueCents * heightPerCent, MIN_BAR_HEIGHT),
    frontColor: getBarColor(bucket),
  }));

  return (
    <View style={styles.chart}>
      {isEmpty ? (
        <View style={styles.emptyMessage}>
          <Text color="muted" align="center">
            No sales in this period
          </Text>
        </View>
      ) : (
        <ValueAxis stepCents={stepCents} />
      )}
      <View style={styles.plot} onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}>
        <View aria-hidden style={[styles.bars, { left: barGap / 2 }]}>
          <BarChart
            data={bars}
            width={plotWidth - barGap}
            height={PLOT_HEIGHT}
            maxValue={PLOT_HEIGHT}
            noOfSections={SECTION_COUNT}
            barWidth={columnWidth - barGap}
            barBorderRadius={BAR_RADIUS}
            spacing={barGap}
            initialSpacing={0}
            endSpacing={0}
            hideRules={isEmpty}
            rulesType="solid"
            rulesColor={colors.border}
            xAxisColor={colors.border}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={PLOT_TOP}
            hideYAxisText
            disablePress
            disableScroll
          />
        </View>
        {buckets.map(({ range, label, revenueCents }) => (
          <Touchable
            key={range.startDate}
            accessibilityLabel={`${formatDateRange(range)}: ${formatMoney(revenueCents)}`}
            feedback="highlight"
            onPress={() => onPressRange(range)}
            style={styles.column}
          >
            <AxisLabel text={columnWidth < MIN_LABEL_WIDTH ? label[0] : label} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}

function ValueAxis({ stepCents }: { stepCents: number }) {
  return (
    <View aria-hidden style={styles.axis}>
      {Array.from({ length: SECTION_COUNT + 1 }, (_, index) => (
        <AxisLabel key={index} text={formatAxisAmount((SECTION_COUNT - index) * stepCents)} />
      ))}
    </View>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text
      variant="caption"
      color="muted"
      numberOfLines={1}
      allowFontScaling={false}
      style={styles.label}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", height: PLOT_TOP + PLOT_HEIGHT + LABEL_ROW_HEIGHT },
  axis: {
    justifyContent: "space-between",
    width: AXIS_WIDTH,
    height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT,
    marginTop: PLOT_TOP - AXIS_LABEL_HEIGHT / 2,
  },
  emptyMessage: {
    position: "absolute",
    justifyContent: "center",
    width: "100%",
    height: PLOT_HEIGHT,
  },
  plot: { flex: 1, flexDirection: "row" },
  bars: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
  column: { flex: 1, alignItems: "center", justifyContent: "flex-end", borderRadius: radius.tag },
  label: { fontSize: 12, lineHeight: AXIS_LABEL_HEIGHT },
});
