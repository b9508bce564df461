import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useDialogStore } from "@/stores/dialog-store";
import { useSheetStore } from "@/stores/sheet-store";

import { DialogHost } from "./dialog-host";
import { ToastHost } from "./toast-host";

interface OverlayProviderProps {
  children: ReactNode;
}

/**
 * Stacks sheets, toasts and dialogs over the screens, and hides covered layers from screen readers.
 * Sheet content renders here, so mount it inside every provider that a sheet uses.
 */
export function OverlayProvider({ children }: OverlayProviderProps) {
  const isSheetOpen = useSheetStore((state) => state.openSheetIds.length > 0);
  const isDialogOpen = useDialogStore((state) => state.request !== undefined);

  return (
    <View style={styles.layer}>
      <View aria-hidden={isDialogOpen} collapsable={false} style={styles.layer}>
        <BottomSheetModalProvider>
          <View aria-hidden={isSheetOpen} collapsable={false} style={styles.layer}>
            {children}
          </View>
        </BottomSheetModalProvider>
        <ToastHost />
      </View>
      <DialogHost />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
