import { StyleSheet } from "react-native";

import type { TextColor, Tone } from "@/theme/colors";
import { layout, radius } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  /** "filled" matches a large Button beside it; "round" is a card's main control. */
  variant?: "plain" | "filled" | "round";
  color?: TextColor;
  /** Tints a filled or round button. */
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = "plain",
  color,
  tone,
  disabled = false,
}: IconButtonProps) {
  const { colors, tones } = useTheme();
  const isPlain = variant === "plain";
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={disabled}
      feedback={isPlain ? "highlight" : "fade"}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        !isPlain && { backgroundColor: tone ? tones[tone].tint : colors.fill },
        disabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={variant === "round" ? 30 : 24} color={color} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center" },
  plain: { width: layout.touchTarget, height: layout.touchTarget, borderRadius: radius.pill },
  filled: {
    width: layout.buttonHeight,
    minHeight: layout.buttonHeight,
    borderRadius: radius.button,
  },
  round: { width: 60, height: 60, borderRadius: radius.pill },
  disabled: { opacity: 0.45 },
});
