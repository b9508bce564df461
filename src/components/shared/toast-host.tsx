import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAdapters } from "@/adapters/adapters-context";
import { dismissToast, dismissUndoToast, useToastStore, type Toast } from "@/stores/toast-store";
import { shadows } from "@/theme/colors";
import { layout, radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { Column } from "./column";
import { Icon, toneIcons } from "./icon";
import { SurfaceView } from "./surface-view";
import { Text } from "./text";
import { TextAction } from "./text-action";

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

/** Clears the tab bar or a footer with one row of buttons. */
const BOTTOM_OFFSET = 86;

/** Renders the toast shown with `showToast`. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();
  const { haptics } = useAdapters();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.tone === "success") haptics.notifySuccess();
    if (toast.tone === "danger") haptics.notifyError();

    const needsResponse = toast.onUndo !== undefined || toast.tone === "danger";
    const timeout = setTimeout(dismissToast, needsResponse ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, haptics]);

  // An Undo must not outlive the providers whose database it writes to.
  useEffect(() => dismissUndoToast, []);

  if (!toast) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.host,
        { bottom: insets.bottom + BOTTOM_OFFSET },
        !toast.onUndo && styles.inert,
      ]}
    >
      <Animated.View entering={FadeInDown.duration(200)}>
        <ToastBar {...toast} />
      </Animated.View>
    </KeyboardStickyView>
  );
}

function ToastBar({ message, tone = "neutral", onUndo }: Toast) {
  const { colors } = useTheme();

  function undoAction() {
    dismissToast();
    onUndo?.();
  }

  return (
    <SurfaceView surface="header" style={[styles.bar, { backgroundColor: colors.toast }]}>
      {tone !== "neutral" && (
        <Icon name={toneIcons[tone]} size={20} color={tone === "info" ? "link" : tone} />
      )}
      <Column grow>
        <Text variant="control">{message}</Text>
      </Column>
      {onUndo && <TextAction label="Undo" onPress={undoAction} />}
    </SurfaceView>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", left: layout.gutter, right: layout.gutter },
  inert: { pointerEvents: "none" },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: layout.cardPadding,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.floating,
  },
});
