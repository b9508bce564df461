import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/colors";
import { radius } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { Text } from "./text";

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <View style={[styles.dot, { backgroundColor: tones[tone].accent }]} />
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
});
