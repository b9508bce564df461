import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { TextColor } from "@/theme/colors";

import { Card } from "./card";
import { SubtitleLine } from "./subtitle-line";
import { Text } from "./text";

interface StatCardProps {
  label: string;
  value: string;
  valueColor?: TextColor;
  caption?: string;
  onPress?: () => void;
  /** A ProgressBar under the value. */
  children?: ReactNode;
}

/** One figure in a card. Cards in the same Row share its width and height. */
export function StatCard({ label, value, valueColor, caption, onPress, children }: StatCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <SubtitleLine text={label} />
      <Text
        variant={children ? "figure" : "heading"}
        color={valueColor}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
      {children}
      <SubtitleLine text={caption} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: "stretch" },
});
