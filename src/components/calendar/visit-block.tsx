import dayjs from "dayjs";
import { StyleSheet, View } from "react-native";

import { getVisitSummary } from "@/components/schedule/visit-summary";
import { Icon } from "@/components/shared/icon";
import { Row } from "@/components/shared/row";
import { Text, type TextProps } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import type { VisitListItem } from "@/database/repositories/schedule/visits";
import { formatTime } from "@/domain/date-format";
import { formatTimeInterval } from "@/domain/schedule/calendar";
import type { CalendarBlock } from "@/domain/schedule/calendar-layout";
import { getVerticalHitSlop, layout, radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { joinDetails } from "@/utils/text";

import { convertMinutesToHeight, GRID_MAX_FONT_SCALE } from "./grid-metrics";
import { getVisitBadge } from "./visit-badge";

interface BlockContentProps {
  block: CalendarBlock<VisitListItem>;
}

interface VisitBlockProps extends BlockContentProps {
  /** For the narrow columns of the week grid. */
  isCompact: boolean;
  onPress: () => void;
}

const TWO_LINE_MINUTES = 45;
const THREE_LINE_MINUTES = 60;

export function VisitBlock({ block, isCompact, onPress }: VisitBlockProps) {
  const { colors, tones } = useTheme();
  const { visit, startMinute, endMinute, columnIndex, columnCount, hasOverlap } = block;
  const { label, tone } = getVisitBadge(visit);
  const height = convertMinutesToHeight(endMinute - startMinute);
  // The neutral tint is too close to the grid's background.
  const backgroundColor = tone === "neutral" ? colors.track : tones[tone].tint;

  return (
    <Touchable
      accessibilityLabel={joinDetails([
        visit.title,
        visit.client?.data.name,
        `${dayjs(visit.start).format("dddd")} ${formatTimeInterval(visit)}`,
        label,
        hasOverlap && "Overlaps another visit",
      ])}
      hitSlop={getVerticalHitSlop(height)}
      onPress={onPress}
      style={[
        styles.frame,
        {
          top: convertMinutesToHeight(startMinute),
          height,
          left: `${(100 * columnIndex) / columnCount}%`,
          width: `${100 / columnCount}%`,
        },
      ]}
    >
      <View style={[isCompact ? styles.compactBlock : styles.block, { backgroundColor }]}>
        <View
          style={[
            isCompact ? styles.topStripe : styles.leadingStripe,
            { backgroundColor: tones[tone].accent },
          ]}
        />
        {isCompact ? <CompactContent block={block} /> : <FullContent block={block} />}
      </View>
    </Touchable>
  );
}

function BlockText(props: TextProps) {
  return <Text numberOfLines={1} maxFontSizeMultiplier={GRID_MAX_FONT_SCALE} {...props} />;
}

function FullContent({ block }: BlockContentProps) {
  const { visit, startMinute, endMinute, columnCount, hasOverlap } = block;
  const { label, tone } = getVisitBadge(visit);
  const minutes = endMinute - startMinute;
  const isFullWidth = columnCount === 1;

  return (
    <View style={styles.content}>
      <Row gap="xs">
        {hasOverlap && <Icon name="warning" size={16} color="danger" />}
        <BlockText variant="control" style={styles.title}>
          {visit.title}
        </BlockText>
        {isFullWidth && (
          <BlockText variant="small" tone={tone}>
            {label}
          </BlockText>
        )}
      </Row>
      {minutes >= TWO_LINE_MINUTES && (
        <BlockText variant="caption" color="label">
          {isFullWidth ? getVisitSummary(visit).subtitle : visit.client?.data.name}
        </BlockText>
      )}
      {minutes >= THREE_LINE_MINUTES && (
        <BlockText variant="small" tone={tone}>
          {isFullWidth ? formatTimeInterval(visit) : formatTime(visit.start)}
        </BlockText>
      )}
    </View>
  );
}

function CompactContent({ block }: BlockContentProps) {
  const { visit, startMinute, endMinute, columnCount, hasOverlap } = block;
  const minutes = endMinute - startMinute;
  const isFullWidth = columnCount === 1;
  // One word a line, because wrapping would break words in a column this narrow.
  const words = (visit.client?.data.name ?? visit.title)
    .split(/\s+/)
    .slice(0, minutes >= THREE_LINE_MINUTES ? 2 : 1);

  return (
    <View style={[styles.compactContent, !isFullWidth && styles.centered]}>
      {hasOverlap && <Icon name="warning" size={14} color="danger" />}
      {isFullWidth && minutes >= TWO_LINE_MINUTES && (
        <BlockText variant="caption" tone={getVisitBadge(visit).tone} style={styles.compactText}>
          {dayjs(visit.start).format("h:mm")}
        </BlockText>
      )}
      {words.map((word, index) => (
        <BlockText key={index} variant="small" ellipsizeMode="clip" style={styles.compactText}>
          {isFullWidth ? word : Array.from(word)[0]}
        </BlockText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", paddingHorizontal: 1, paddingTop: 2, paddingBottom: 1 },
  block: { flex: 1, flexDirection: "row", overflow: "hidden", borderRadius: radius.smallButton },
  compactBlock: { flex: 1, overflow: "hidden", borderRadius: radius.tag },
  leadingStripe: { width: layout.stripeWidth },
  topStripe: { height: 3 },
  content: { flex: 1, paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  title: { flex: 1 },
  compactContent: { paddingTop: 3, paddingLeft: 3 },
  centered: { alignItems: "center", paddingLeft: 0 },
  compactText: { fontSize: 11, lineHeight: 14, letterSpacing: -0.3 },
});
