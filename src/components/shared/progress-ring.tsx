import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import type { Tone } from "@/theme/colors";
import { useTheme } from "@/theme/use-theme";

import { toProgressPercent } from "./progress";
import { Text } from "./text";

interface ProgressRingProps {
  /** From 0 to 1; values outside that range are clamped. */
  progress: number;
  value: string;
  label: string;
  tone: Tone;
}

const SIZE = 80;
const STROKE_WIDTH = 8;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: "none", strokeWidth: STROKE_WIDTH };

export function ProgressRing({ progress, value, label, tone }: ProgressRingProps) {
  const { colors, tones } = useTheme();
  const arcLength = (CIRCUMFERENCE * toProgressPercent(progress)) / 100;

  return (
    <View accessible accessibilityLabel={`${label}: ${value}`} style={styles.container}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        <Circle {...CIRCLE} stroke={colors.track} />
        {arcLength > 0 && (
          <Circle
            {...CIRCLE}
            stroke={tones[tone].accent}
            strokeDasharray={[arcLength, CIRCUMFERENCE]}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <Text variant="heading" allowFontScaling={false} style={styles.value}>
        {value}
      </Text>
      <Text variant="caption" color="muted" allowFontScaling={false}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  // An SVG circle starts at three o'clock; the rotation moves the start to the top.
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  value: { marginBottom: -4 },
});
