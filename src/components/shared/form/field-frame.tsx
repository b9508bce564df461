import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/shared/text";
import { spacing } from "@/theme/metrics";

interface FieldFrameProps {
  label?: string;
  hint?: string;
  errorMessage?: string;
  align?: "left" | "center";
  children: ReactNode;
}

/** Lays out a control with its label above and its error, or else its hint, below. */
export function FieldFrame({ label, hint, errorMessage, align, children }: FieldFrameProps) {
  return (
    <View style={styles.frame}>
      {label ? (
        // The control has the same accessibility label; a screen reader would announce it twice.
        <Text variant="captionStrong" color="label" aria-hidden>
          {label}
        </Text>
      ) : null}
      {children}
      {errorMessage ? (
        <Text variant="caption" color="danger" align={align} role="alert" aria-live="polite">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? (
        <Text variant="caption" color="muted" align={align}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
});
