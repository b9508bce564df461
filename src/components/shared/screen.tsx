import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layout, spacing } from "@/theme/metrics";
import { useIsLargeText } from "@/theme/use-is-large-text";

import { BottomInsetContext } from "./bottom-inset-context";
import { ListHeaderContext } from "./list-header-context";
import { ScreenHeader, type ScreenHeaderProps } from "./screen-header";
import { SurfaceView } from "./surface-view";
import { ToastAvoidingView } from "./toast-avoiding-view";
import { useToastOffset } from "./use-toast-offset";

interface ScreenProps extends ScreenHeaderProps {
  /** Drawn on the dark header, under the title. */
  headerContent?: ReactNode;
  /** A ChipRow or SegmentedControl at the bottom of the header. It never scrolls out of view. */
  headerTabs?: ReactNode;
  /** Pinned to the bottom, and to the top of the keyboard while that is open. */
  footer?: ReactNode;
  floatingAction?: ReactNode;
  /** False gives an unpadded, fixed body for a child that scrolls by itself, such as a PagedList. */
  scrollable?: boolean;
  /** A change remounts the body, which returns it to the top. Pass the selected tab. */
  scrollKey?: string;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** "header" makes the whole screen dark. */
  surface?: "page" | "header";
}

/** Room for a field's error message between the caret and the keyboard or footer. */
const FOCUSED_FIELD_CLEARANCE = 56;

export function Screen({
  headerContent,
  headerTabs,
  footer,
  floatingAction,
  scrollable = true,
  scrollKey,
  scrollRef,
  surface = "page",
  children,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  useToastOffset((tabBarHeight ?? insets.bottom) + (footer ? footerHeight : 0));
  // With large text, pinned header content would leave little room for the body. A list without a
  // footer has enough, and its header often holds a search bar, which must stay mounted.
  const scrollsHeaderContent = useIsLargeText() && (scrollable || Boolean(footer));

  // The tab bar already covers the bottom safe area.
  const safeAreaBottom = tabBarHeight === undefined ? insets.bottom : 0;
  const bodyBottom = (footer ? 0 : safeAreaBottom) + layout.gutter;
  const bottomInset = bodyBottom + (floatingAction ? layout.floatingButtonSize + layout.gutter : 0);

  const headerPanel = headerContent ? (
    <SurfaceView surface="header" style={styles.headerContent}>
      {headerContent}
    </SurfaceView>
  ) : null;

  return (
    <SurfaceView surface={surface} style={styles.fill}>
      <ScreenHeader {...headerProps}>{!scrollsHeaderContent && headerPanel}</ScreenHeader>
      {headerTabs ? (
        <SurfaceView surface="header" style={styles.headerContent}>
          {headerTabs}
        </SurfaceView>
      ) : null}
      <View style={styles.fill}>
        {scrollable ? (
          <KeyboardAwareScrollView
            key={scrollKey}
            ref={scrollRef}
            bottomOffset={FOCUSED_FIELD_CLEARANCE + (footer ? footerHeight : 0)}
            contentContainerStyle={styles.scrollContent}
            keyboardShouldPersistTaps="handled"
          >
            {scrollsHeaderContent && headerPanel}
            <View style={[styles.body, { paddingBottom: bottomInset }]}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          <BottomInsetContext value={bottomInset}>
            <ListHeaderContext value={scrollsHeaderContent && headerPanel}>
              {children}
            </ListHeaderContext>
          </BottomInsetContext>
        )}
        {floatingAction ? (
          <ToastAvoidingView style={[styles.floatingAction, { bottom: bodyBottom }]}>
            {floatingAction}
          </ToastAvoidingView>
        ) : null}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <SurfaceView
            surface={surface === "page" ? "card" : "header"}
            style={[surface === "page" && styles.footerBorder, { paddingBottom: safeAreaBottom }]}
          >
            <View
              style={styles.footer}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              {footer}
            </View>
          </SurfaceView>
        </KeyboardStickyView>
      ) : null}
    </SurfaceView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  headerContent: {
    gap: spacing.md,
    paddingHorizontal: layout.gutter,
    paddingBottom: layout.cardPadding,
  },
  scrollContent: { flexGrow: 1 },
  body: {
    flexGrow: 1,
    gap: layout.cardGap,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.md,
  },
  floatingAction: { position: "absolute", right: layout.gutter },
  footer: { gap: spacing.sm, paddingHorizontal: layout.gutter, paddingVertical: spacing.md },
  footerBorder: { borderTopWidth: 1 },
});
