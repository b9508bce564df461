import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { shadows, type Tone } from "@/theme/colors";
import { layout, radius, spacing, type Spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { SurfaceView } from "./surface-view";
import { Touchable } from "./touchable";

interface CardProps {
  /** Draws a status stripe on the leading edge. */
  tone?: Tone;
  onPress?: () => void;
  /** Replaces the label that a pressable card takes from its text. */
  accessibilityLabel?: string;
  /** An IconButton at the trailing edge, outside the pressable area. */
  action?: ReactNode;
  /** Controls under the content, outside the pressable area so that buttons are never nested. */
  footer?: ReactNode;
  /** False lets rows, a map or an image reach the edges. */
  padded?: boolean;
  gap?: Spacing;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  tone,
  onPress,
  accessibilityLabel,
  action,
  footer,
  padded = true,
  gap = "xs",
  style,
  children,
}: CardProps) {
  const { tones } = useTheme();
  const contentStyle = [
    styles.content,
    padded && styles.padded,
    action ? styles.besideAction : undefined,
    { gap: spacing[gap] },
  ];
  const content = onPress ? (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      feedback="highlight"
      onPress={() => onPress()}
      style={contentStyle}
    >
      {children}
    </Touchable>
  ) : (
    <View style={contentStyle}>{children}</View>
  );

  return (
    <SurfaceView surface="card" style={[styles.card, tone && styles.striped, style]}>
      {tone && <View style={[styles.stripe, { backgroundColor: tones[tone].accent }]} />}
      {action ? (
        <View style={styles.row}>
          {content}
          {action}
        </View>
      ) : (
        content
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </SurfaceView>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", borderRadius: radius.card, boxShadow: shadows.card },
  striped: { paddingLeft: layout.stripeWidth },
  stripe: { position: "absolute", top: 0, bottom: 0, left: 0, width: layout.stripeWidth },
  content: { flexGrow: 1 },
  padded: { padding: layout.cardPadding },
  row: { flexDirection: "row", alignItems: "center" },
  besideAction: { flex: 1, paddingRight: 0 },
  footer: { paddingHorizontal: layout.cardPadding, paddingBottom: layout.cardPadding },
});
