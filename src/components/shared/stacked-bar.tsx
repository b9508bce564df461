import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/colors";
import { radius } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

interface StackedBarProps {
  /** A segment without a `tone` is drawn as the unfilled track. */
  segments: readonly { value: number; tone?: Tone }[];
}

/** The shares of a total. Hidden from screen readers, so state the values beside it. */
export function StackedBar({ segments }: StackedBarProps) {
  const { colors, tones } = useTheme();
  const visibleSegments = segments.filter((segment) => segment.value > 0);
  return (
    <View
      aria-hidden
      style={[styles.bar, visibleSegments.length === 0 && { backgroundColor: colors.track }]}
    >
      {visibleSegments.map(({ value, tone }, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { flexGrow: value, backgroundColor: tone ? tones[tone].accent : colors.track },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 2, height: 8, overflow: "hidden", borderRadius: radius.pill },
  segment: { minWidth: 4 },
});
