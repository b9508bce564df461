import { ActivityIndicator, StyleSheet } from "react-native";

import type { TextColor, Tone } from "@/theme/colors";
import { getVerticalHitSlop, layout, radius, spacing } from "@/theme/metrics";
import { useIsLargeText } from "@/theme/use-is-large-text";
import { type Theme, useTheme } from "@/theme/use-theme";

import { useIsInsideButtonRow } from "./button-row";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

type ButtonVariant =
  "primary" | "success" | "destructive" | "tinted" | "neutral" | "link" | "destructiveLink";

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: "large" | "small";
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

interface ButtonColors {
  backgroundColor?: string;
  color: TextColor;
  tone?: Tone;
}

const SMALL_HEIGHT = 40;

function getButtonColors(variant: ButtonVariant, { colors, tones }: Theme): ButtonColors {
  switch (variant) {
    case "primary":
      return { backgroundColor: colors.primary, color: "onPrimary" };
    case "success":
      return { backgroundColor: colors.successButton, color: "onPrimary" };
    case "destructive":
      return { backgroundColor: colors.destructiveButton, color: "onPrimary" };
    case "tinted":
      return { backgroundColor: tones.info.tint, color: "link", tone: "info" };
    case "neutral":
      return { backgroundColor: colors.fill, color: "text" };
    case "link":
      return { color: "link" };
    case "destructiveLink":
      return { color: "danger" };
  }
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
}: ButtonProps) {
  const theme = useTheme();
  const isInsideRow = useIsInsideButtonRow();
  const { backgroundColor, color, tone } = getButtonColors(variant, theme);
  // Large text needs the icon's width.
  const showsIcon = !useIsLargeText() && !loading;
  const isSmall = size === "small";
  const largeTextVariant = backgroundColor ? "title" : "bodyStrong";

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={isSmall ? getVerticalHitSlop(SMALL_HEIGHT) : undefined}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor },
        isInsideRow && (isSmall ? styles.smallInRow : styles.largeInRow),
        disabled && styles.disabled,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={theme.colors[color]} />}
      {showsIcon && icon && <Icon name={icon} size={isSmall ? 18 : 20} color={color} tone={tone} />}
      <Text
        variant={isSmall ? "control" : largeTextVariant}
        color={color}
        tone={tone}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.sm,
  },
  large: {
    minHeight: layout.buttonHeight,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
  },
  small: {
    minWidth: layout.touchTarget,
    minHeight: SMALL_HEIGHT,
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.smallButton,
  },
  // minWidth gives short labels equal widths; two large or three small buttons fit at 360 dp.
  largeInRow: { flexGrow: 1, minWidth: 130, maxWidth: "100%", paddingHorizontal: spacing.sm },
  smallInRow: { flexGrow: 1, minWidth: 88, maxWidth: "100%", paddingHorizontal: spacing.xs },
  disabled: { opacity: 0.45 },
});
