import { BottomSheetModal, type BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import { NavigationContext, NavigationRouteContext, useIsFocused } from "@react-navigation/native";
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
} from "react";
import type { ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { registerOpenSheet } from "@/stores/sheet-store";
import { radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { SheetBackdrop } from "./sheet-backdrop";
import { SheetLayout } from "./sheet-layout";
import { SurfaceView } from "./surface-view";
import { useHardwareBack } from "./use-hardware-back";

interface SheetProps {
  visible: boolean;
  title: string;
  /** Called when the user closes the sheet. It must set `visible` to false. */
  onClose: () => void;
  /**
   * Asked before the user closes the sheet; false keeps it open. It disables swiping down, so pass
   * it only while there are changes to lose.
   */
  onRequestClose?: () => boolean | Promise<boolean>;
  footer?: ReactNode;
  /** False gives a full-height, unpadded body for a child that scrolls by itself. */
  scrollable?: boolean;
  /**
   * Mounted on each opening, in a portal that receives props one render late. Keep the state of a
   * controlled TextInput in a child component, or its caret jumps.
   */
  children: ReactNode;
}

const HANDLE_HEIGHT = 18;
const UNMEASURED_CONTENT_HEIGHT = 240;

const SheetContext = createContext(false);

/** Inside a sheet, text inputs must be `BottomSheetTextInput` for it to avoid the keyboard. */
export function useIsInsideSheet(): boolean {
  return useContext(SheetContext);
}

export function Sheet({ visible, ...props }: SheetProps) {
  // Sheets are drawn above the navigator, so one would also cover a screen pushed over its owner.
  const isFocused = useIsFocused();
  // After it unmounts, BottomSheetModal animates out with the content of its last render.
  return visible && isFocused ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onClose,
  onRequestClose,
  footer,
  scrollable = true,
  children,
}: Omit<SheetProps, "visible">) {
  const sheetId = useId();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const modalRef = useRef<BottomSheetModal>(null);

  // The library's dynamic sizing measures only the scroll view, not a pinned title and footer.
  const [contentHeight, setContentHeight] = useState(UNMEASURED_CONTENT_HEIGHT);
  const snapPoints = useMemo(
    () => [scrollable ? Math.ceil(HANDLE_HEIGHT + contentHeight) : "100%"],
    [scrollable, contentHeight],
  );

  async function requestClose() {
    if (!onRequestClose || (await onRequestClose())) onClose();
  }

  // Cleared on unmount, so that the end of this sheet's animation cannot close its successor.
  const requestCloseRef = useRef<() => void>(undefined);
  useEffect(() => {
    requestCloseRef.current = requestClose;
    return () => {
      requestCloseRef.current = undefined;
    };
  });
  const handleClose = useCallback(() => requestCloseRef.current?.(), []);
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => <SheetBackdrop {...props} onPress={handleClose} />,
    [handleClose],
  );

  useHardwareBack(handleClose);
  useEffect(() => registerOpenSheet(sheetId), [sheetId]);
  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  return (
    <BottomSheetModal
      ref={modalRef}
      // By default the library merges the whole sheet into one accessibility element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enableBlurKeyboardOnGesture
      enableDynamicSizing={false}
      enablePanDownToClose={!onRequestClose}
      keyboardBlurBehavior="restore"
      onDismiss={handleClose}
      snapPoints={snapPoints}
      stackBehavior="push"
      topInset={insets.top + spacing.md}
    >
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetContext value>
            <SheetLayout
              sheetId={sheetId}
              title={title}
              footer={footer}
              scrollable={scrollable}
              onClosePress={handleClose}
              onHeightChange={setContentHeight}
            >
              {children}
            </SheetLayout>
          </SheetContext>
        </NavigationRouteContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}

function SheetBackground() {
  return <SurfaceView surface="card" style={[StyleSheet.absoluteFill, styles.background]} />;
}

function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleIndicator, { backgroundColor: colors.inputBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", paddingTop: 10 },
  handleIndicator: { width: 36, height: 4, borderRadius: radius.pill },
});
