import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import Animated, { FadeInDown } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAdapters } from "@/adapters/adapters-context";
import { useSheetStore } from "@/stores/sheet-store";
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

const SHEET_FOOTER_HEIGHT = layout.buttonHeight + 2 * spacing.md;

/** Renders the toast shown with `showToast`. */
export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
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

  return toast ? <PositionedToast {...toast} /> : null;
}

function PositionedToast(toast: Toast) {
  const insets = useSafeAreaInsets();
  const screenOffset = useToastStore((state) => state.bottomOffset);
  const isSheetOpen = useSheetStore((state) => state.openSheetIds.length > 0);
  const bottomOffset = isSheetOpen ? insets.bottom + SHEET_FOOTER_HEIGHT : screenOffset;

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[
        styles.host,
        { bottom: bottomOffset + layout.cardGap },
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
  const { colors, tones } = useTheme();

  function undoAction() {
    dismissToast();
    onUndo?.();
  }

  return (
    <SurfaceView
      surface="header"
      style={[styles.bar, { backgroundColor: colors.toast, borderColor: tones.neutral.accent }]}
    >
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
