import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/theme/colors";
import { layout, radius, spacing } from "@/theme/metrics";
import { useIsShortWindow } from "@/theme/use-is-short-window";
import { useTheme } from "@/theme/use-theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Exclude<Tone, "neutral">;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = "info", children }: EmptyStateProps) {
  const { tones } = useTheme();
  const isCompact = useIsShortWindow();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View
        style={[
          styles.circle,
          isCompact && styles.compactCircle,
          { backgroundColor: tones[tone].tint },
        ]}
      >
        <Icon name={icon} size={isCompact ? 28 : 44} tone={tone} />
      </View>
      <Text accessibilityRole="header" variant="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center">
        {message}
      </Text>
      {children ? (
        <View style={[styles.actions, isCompact && styles.compactActions]}>{children}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: spacing.sm, padding: spacing.xl },
  circle: {
    width: 88,
    height: 88,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
  },
  compactContainer: { padding: spacing.sm },
  compactCircle: { width: 56, height: 56, marginBottom: 0 },
  actions: { gap: layout.cardGap, marginTop: spacing.lg },
  // Narrow enough to clear a floating button at the same height.
  compactActions: { alignSelf: "center", minWidth: 200, maxWidth: "100%", marginTop: spacing.xs },
});
