import { Text as NativeText, StyleSheet } from "react-native";
import type { TextProps as NativeTextProps } from "react-native";

import type { TextColor, Tone } from "@/theme/colors";
import { getMaxFontScale, typography, type TextVariant } from "@/theme/typography";
import { useTheme } from "@/theme/use-theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  /** Takes the tone's text color in place of `color`; use it on that tone's tint. */
  tone?: Tone;
  align?: "left" | "center" | "right";
  /** Gives digits equal widths, for columns and timers. */
  tabular?: boolean;
}

export function Text({
  variant = "body",
  color = "text",
  tone,
  align,
  tabular = false,
  style,
  ...textProps
}: TextProps) {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        typography[variant],
        { color: tone ? tones[tone].text : colors[color], textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps instead of pushing its siblings off the screen.
  text: { flexShrink: 1, minWidth: 0 },
  tabular: { fontVariant: ["tabular-nums"] },
});
