import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { TextColor } from "@/theme/colors";
import { useIsLargeText } from "@/theme/use-is-large-text";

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

/** One figure in a card. Cards in a wrapping Row share its width, or stack with large text. */
export function StatCard({ label, value, valueColor, caption, onPress, children }: StatCardProps) {
  const isLargeText = useIsLargeText();
  return (
    <Card onPress={onPress} style={isLargeText ? styles.fullWidth : styles.sharedWidth}>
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
  fullWidth: { width: "100%" },
  sharedWidth: { flex: 1, alignSelf: "stretch" },
});
