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
  footer,
  padded = true,
  gap = "xs",
  style,
  children,
}: CardProps) {
  const { tones } = useTheme();
  const contentStyle = [styles.content, padded && styles.padded, { gap: spacing[gap] }];

  return (
    <SurfaceView surface="card" style={[styles.card, tone && styles.striped, style]}>
      {tone && <View style={[styles.stripe, { backgroundColor: tones[tone].accent }]} />}
      {onPress ? (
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
  footer: { paddingHorizontal: layout.cardPadding, paddingBottom: layout.cardPadding },
});
