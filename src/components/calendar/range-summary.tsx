import { StyleSheet } from "react-native";

import { Badge } from "@/components/shared/badge";
import { Column } from "@/components/shared/column";
import { SplitRow } from "@/components/shared/split-row";
import { SurfaceView } from "@/components/shared/surface-view";
import { Text } from "@/components/shared/text";
import { formatDateRange, formatLongDate } from "@/domain/date-format";
import type { DateRange, LocalDate } from "@/domain/dates";
import { formatBookedTotal } from "@/domain/schedule/calendar";
import { filterOverlapping } from "@/domain/schedule/calendar-layout";
import type { Visit } from "@/domain/schedule/visits";
import { layout, spacing } from "@/theme/metrics";

import { MirrorProblemBanner } from "./mirror-problem-banner";

interface RangeSummaryProps {
  range: DateRange;
  today: LocalDate;
  /** The visits in `range`, or undefined while they load. */
  visits: Visit[] | undefined;
}

/** The summary is pinned, so larger text would leave the grid little height. */
const MAX_FONT_SCALE = 1.3;

function formatSubtitle(visits: Visit[] | undefined, range: DateRange): string {
  if (!visits) return "Loading…";
  if (visits.length === 0) return "Nothing booked. Tap a time to book it.";
  return formatBookedTotal(visits, range);
}

export function RangeSummary({ range, today, visits }: RangeSummaryProps) {
  const { startDate, endDate } = range;
  const overlapCount =
    visits?.filter((visit) => filterOverlapping(visits, visit).length > 0).length ?? 0;

  return (
    <SurfaceView surface="page" style={styles.summary}>
      <SplitRow
        trailing={
          overlapCount > 0 && <Badge label={`${overlapCount} visits overlap`} tone="danger" />
        }
      >
        <Column gap="none">
          <Text variant="title" accessibilityRole="header" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {startDate === endDate ? formatLongDate(startDate) : formatDateRange(range, today)}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {formatSubtitle(visits, range)}
          </Text>
        </Column>
      </SplitRow>
      <MirrorProblemBanner />
    </SurfaceView>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
  },
});
