import dayjs from "dayjs";
import { useContext, useEffect, useEffectEvent, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { BottomInsetContext } from "@/components/shared/bottom-inset-context";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import type { VisitListItem } from "@/database/repositories/schedule/visits";
import {
  type DateRange,
  HOURS_PER_DAY,
  type Instant,
  type LocalDate,
  toInstant,
} from "@/domain/dates";
import { listDates } from "@/domain/schedule/calendar";
import { calculateDayLayout, getInitialMinute } from "@/domain/schedule/calendar-layout";
import { spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { convertMinutesToHeight, HOUR_AXIS_WIDTH, HOUR_HEIGHT } from "./grid-metrics";
import { NowLine } from "./now-line";
import { VisitBlock } from "./visit-block";

interface TimeGridProps {
  range: DateRange;
  today: LocalDate;
  /** The visits in `range`, or undefined while they load. */
  visits: VisitListItem[] | undefined;
  onSlotPress: (start: Instant) => void;
  onVisitPress: (visit: VisitListItem) => void;
}

interface DayColumnProps extends Omit<TimeGridProps, "range"> {
  date: LocalDate;
  isCompact: boolean;
}

const HOUR_SLOTS = Array.from({ length: HOURS_PER_DAY }, (_, hour) => ({
  time: `${String(hour).padStart(2, "0")}:00`,
  label: `${hour % 12 || 12} ${hour < 12 ? "AM" : "PM"}`,
}));

/** The time that stays in view above the first visit. */
const SCROLL_MARGIN_MINUTES = 30;

export function TimeGrid({ range, ...columnProps }: TimeGridProps) {
  const { visits } = columnProps;
  const bottomInset = useContext(BottomInsetContext);
  const scrollRef = useRef<ScrollView>(null);
  const [isMeasured, setIsMeasured] = useState(false);
  const dates = listDates(range);
  const isReady = isMeasured && visits !== undefined;

  // An effect event, so that a later change to `visits` leaves the scroll position alone.
  const scrollToFirstVisit = useEffectEvent(() => {
    const minute = getInitialMinute(visits ?? [], dates, new Date().toISOString());
    const y = convertMinutesToHeight(Math.max(minute - SCROLL_MARGIN_MINUTES, 0));
    scrollRef.current?.scrollTo({ y, animated: false });
  });

  useEffect(() => {
    if (isReady) scrollToFirstVisit();
  }, [isReady, range.startDate, range.endDate]);

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={[styles.grid, { paddingBottom: bottomInset }]}
      onContentSizeChange={() => setIsMeasured(true)}
    >
      <View aria-hidden style={styles.hourAxis}>
        {HOUR_SLOTS.map(({ label }) => (
          <Text
            key={label}
            variant="caption"
            color="muted"
            align="right"
            allowFontScaling={false}
            style={styles.hourLabel}
          >
            {label}
          </Text>
        ))}
      </View>
      {dates.map((date) => (
        <DayColumn key={date} {...columnProps} date={date} isCompact={dates.length > 1} />
      ))}
    </ScrollView>
  );
}

function DayColumn({
  date,
  today,
  visits = [],
  isCompact,
  onSlotPress,
  onVisitPress,
}: DayColumnProps) {
  const borderColor = useTheme().colors.border;
  const weekday = dayjs(date).format("dddd");

  return (
    <View style={[isCompact ? styles.compactColumn : styles.column, { borderColor }]}>
      {HOUR_SLOTS.map(({ time, label }) => (
        <Touchable
          key={time}
          accessibilityLabel={`Book ${weekday} at ${label}`}
          feedback="highlight"
          onPress={() => onSlotPress(toInstant(date, time))}
          style={[styles.slot, { borderColor }]}
        />
      ))}
      {calculateDayLayout(visits, date).map((block) => (
        <VisitBlock
          key={block.visit.id}
          block={block}
          isCompact={isCompact}
          onPress={() => onVisitPress(block.visit)}
        />
      ))}
      {date === today && <NowLine today={today} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", paddingTop: spacing.md },
  // The negative margin centers each label on its hour line.
  hourAxis: { width: HOUR_AXIS_WIDTH, marginTop: -spacing.sm, paddingRight: 6 },
  hourLabel: { height: HOUR_HEIGHT, fontSize: 12, letterSpacing: -0.2 },
  column: { flex: 1, marginRight: spacing.md, borderBottomWidth: 1 },
  compactColumn: { flex: 1, borderLeftWidth: StyleSheet.hairlineWidth, borderBottomWidth: 1 },
  slot: { height: HOUR_HEIGHT, borderTopWidth: 1 },
});
