import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { SurfaceView } from "@/components/shared/surface-view";
import { Text } from "@/components/shared/text";
import { radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import type { DatePickerProps } from "./date-picker-adapter";

interface DatePickerModalProps extends Pick<DatePickerProps, "mode" | "onCancel"> {
  onConfirm: () => void;
  children: ReactNode;
}

/** A native modal, so that it also appears above an open sheet. */
export function DatePickerModal({ mode, onConfirm, onCancel, children }: DatePickerModalProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: insets.top }]}>
        <Pressable accessible={false} onPress={onCancel} style={StyleSheet.absoluteFill} />
        <SurfaceView
          surface="card"
          onAccessibilityEscape={onCancel}
          style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <Text variant="figure" role="heading">
            {mode === "date" ? "Choose a date" : "Choose a time"}
          </Text>
          <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
          <ButtonRow>
            <Button label="Cancel" variant="tinted" onPress={onCancel} />
            <Button label="OK" onPress={onConfirm} />
          </ButtonRow>
        </SurfaceView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "flex-end" },
  panel: {
    flexShrink: 1,
    gap: spacing.md,
    padding: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
