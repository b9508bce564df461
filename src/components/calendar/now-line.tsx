import { StyleSheet, View } from "react-native";

import { type LocalDate, toInstant } from "@/domain/dates";
import { getMinuteOfDay } from "@/domain/schedule/calendar-layout";
import { useTimerClock } from "@/hooks/time/use-timer-clock";
import { radius } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { convertMinutesToHeight } from "./grid-metrics";

interface NowLineProps {
  today: LocalDate;
}

const DOT_SIZE = 10;

export function NowLine({ today }: NowLineProps) {
  const backgroundColor = useTheme().tones.danger.accent;
  const now = useTimerClock(toInstant(today), "minute");
  const top = convertMinutesToHeight(getMinuteOfDay(now)) - DOT_SIZE / 2;

  return (
    <View style={[styles.container, { top }]}>
      <View style={[styles.dot, { backgroundColor }]} />
      <View style={[styles.line, { backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    left: -DOT_SIZE / 2,
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "none",
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
  line: { flex: 1, height: 2 },
});
