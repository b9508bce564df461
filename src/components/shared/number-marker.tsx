import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/colors";
import { radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { Text } from "./text";

interface NumberMarkerProps {
  value: number;
  tone: Tone;
}

/** An item's position in a sequence, such as the day's stops. */
export function NumberMarker({ value, tone }: NumberMarkerProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.marker, { backgroundColor: tones[tone].tint }]}>
      <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
});
