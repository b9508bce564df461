import { useEffect } from "react";
import { AccessibilityInfo, Keyboard, Pressable, ScrollView, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import {
  resolveConfirmation,
  useDialogStore,
  type ConfirmationOptions,
} from "@/stores/dialog-store";
import { shadows } from "@/theme/colors";
import { radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { Button } from "./button";
import { ButtonRow } from "./button-row";
import { SurfaceView } from "./surface-view";
import { Text } from "./text";
import { useHardwareBack } from "./use-hardware-back";

function cancelConfirmation() {
  resolveConfirmation(false);
}

/** Renders the question asked with `requestConfirmation`. */
export function DialogHost() {
  const options = useDialogStore((state) => state.request?.options);
  // A question cannot be answered once the host has unmounted.
  useEffect(() => cancelConfirmation, []);
  return options ? <ConfirmationDialog {...options} /> : null;
}

// Not a native Modal: iOS refuses to present a composer or share sheet while one is closing.
function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive = false,
}: ConfirmationOptions) {
  const { colors } = useTheme();
  useHardwareBack(cancelConfirmation);
  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      style={[StyleSheet.absoluteFill, styles.backdrop, { backgroundColor: colors.backdrop }]}
    >
      <Pressable
        aria-hidden
        focusable={false}
        onPress={cancelConfirmation}
        style={StyleSheet.absoluteFill}
      />
      <SurfaceView
        surface="card"
        role="alertdialog"
        onAccessibilityEscape={cancelConfirmation}
        style={styles.dialog}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.question}>
          <Text accessibilityRole="header" variant="heading">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
        </ScrollView>
        <ButtonRow>
          <Button label={cancelLabel} variant="neutral" onPress={cancelConfirmation} />
          <Button
            label={confirmLabel}
            variant={destructive ? "destructive" : "primary"}
            onPress={() => resolveConfirmation(true)}
          />
        </ButtonRow>
      </SurfaceView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", justifyContent: "center", padding: spacing.lg },
  dialog: {
    width: "100%",
    maxWidth: 400,
    maxHeight: "85%",
    gap: 20,
    padding: 20,
    borderWidth: 1,
    borderRadius: radius.sheet,
    boxShadow: shadows.floating,
  },
  question: { gap: spacing.sm },
});
