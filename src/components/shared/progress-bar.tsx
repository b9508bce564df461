import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/colors";
import { radius } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { toProgressPercent } from "./progress";

interface ProgressBarProps {
  /** From 0 to 1; values outside that range are clamped. */
  progress: number;
  tone?: Tone;
  accessibilityLabel: string;
}

export function ProgressBar({ progress, tone = "info", accessibilityLabel }: ProgressBarProps) {
  const { colors, tones } = useTheme();
  const percent = toProgressPercent(progress);
  return (
    <View
      accessible
      accessibilityRole="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      <View style={{ width: `${percent}%`, backgroundColor: tones[tone].accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", height: 6, overflow: "hidden", borderRadius: radius.pill },
});
