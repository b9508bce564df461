import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSheetStore } from "@/stores/sheet-store";
import { layout, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { BottomInsetContext } from "./bottom-inset-context";
import { IconButton } from "./icon-button";
import { Row } from "./row";
import { SurfaceView } from "./surface-view";
import { Text } from "./text";
import { useFocusedInputScroll } from "./use-focused-input-scroll";

interface SheetLayoutProps {
  sheetId: string;
  title: string;
  footer?: ReactNode;
  scrollable: boolean;
  onClosePress: () => void;
  /** Reports the height at which a scrollable sheet shows all of its content. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** The inside of a Sheet: a pinned title, the body and a pinned footer. */
export function SheetLayout({
  sheetId,
  title,
  footer,
  scrollable,
  onClosePress,
  onHeightChange,
  children,
}: SheetLayoutProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // False under another sheet and during the closing animation, where a second tap must do nothing.
  const isTopmost = useSheetStore((state) => state.openSheetIds.at(-1) === sheetId);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const { scrollViewRef, contentRef, handleLayout } = useFocusedInputScroll();
  const contentHeight = headerHeight + bodyHeight + footerHeight;
  const isMeasured = bodyHeight > 0;
  const isBodyClipped = !scrollable || Math.floor(contentHeight) > Math.ceil(visibleHeight);
  const bodyBottomInset = spacing.sm + (footer ? 0 : insets.bottom);

  useEffect(() => {
    if (isMeasured) onHeightChange(contentHeight);
  }, [isMeasured, contentHeight, onHeightChange]);

  return (
    <SurfaceView
      surface="card"
      role="dialog"
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClosePress}
      onLayout={(event) => setVisibleHeight(event.nativeEvent.layout.height)}
      style={[styles.fill, !isTopmost && styles.inert]}
    >
      <Row
        justify="space-between"
        style={styles.header}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <Text accessibilityRole="header" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <IconButton icon="close" color="muted" accessibilityLabel="Close" onPress={onClosePress} />
      </Row>
      {scrollable ? (
        <BottomSheetScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          onLayout={handleLayout}
          onContentSizeChange={(_width: number, height: number) => setBodyHeight(height)}
        >
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.body, { paddingBottom: bodyBottomInset }]}
          >
            {children}
          </View>
        </BottomSheetScrollView>
      ) : (
        <View style={styles.fill}>
          <BottomInsetContext value={bodyBottomInset}>{children}</BottomInsetContext>
        </View>
      )}
      <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
        {footer ? (
          <View
            style={[
              styles.footer,
              {
                paddingBottom: spacing.md + insets.bottom,
                borderColor: isBodyClipped ? colors.border : colors.card,
              },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </View>
    </SurfaceView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inert: { pointerEvents: "none" },
  header: { paddingLeft: layout.gutter, paddingRight: spacing.xs },
  body: {
    gap: spacing.md,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
