import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { NavigationContext } from "@react-navigation/native";
import { useContext, type ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { layout, spacing } from "@/theme/metrics";

import { IconButton } from "./icon-button";
import { SurfaceView } from "./surface-view";
import { Text } from "./text";

export interface ScreenHeaderProps {
  title?: string;
  /** Defaults to "back" on a stack screen that has a previous screen, otherwise "none". */
  navigationButton?: "back" | "close" | "none";
  /** Replaces the navigation button's default, `navigation.goBack()`. */
  onBack?: () => void;
  leadingAction?: ReactNode;
  /** IconButtons at the trailing edge. */
  actions?: ReactNode;
  children?: ReactNode;
}

/** Taller content, as with large text on a small phone, scrolls so that the body stays usable. */
const MAX_CONTENT_HEIGHT_RATIO = 1 / 3;

export function ScreenHeader({
  title,
  navigationButton,
  onBack,
  leadingAction,
  actions,
  children,
}: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  // Read from context because start-up and crash screens render outside the navigator.
  const navigation = useContext(NavigationContext);
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const canGoBack = onBack !== undefined || (!isTabScreen && navigation?.canGoBack());
  const button = navigationButton ?? (canGoBack ? "back" : "none");

  return (
    <SurfaceView surface="header" style={{ paddingTop: insets.top }}>
      <View style={styles.bar}>
        <View style={[styles.side, Boolean(leadingAction) && styles.wideSide]}>
          {button !== "none" && (
            <IconButton
              icon={button === "back" ? "arrow-back" : "close"}
              accessibilityLabel={button === "back" ? "Back" : "Close"}
              onPress={onBack ?? (() => navigation?.goBack())}
            />
          )}
          {leadingAction}
        </View>
        {title !== undefined && (
          <Text accessibilityRole="header" variant="screenTitle" numberOfLines={1}>
            {title}
          </Text>
        )}
        <View style={[styles.side, styles.trailingSide, Boolean(actions) && styles.wideSide]}>
          {actions}
        </View>
      </View>
      {children ? (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          indicatorStyle="white"
          persistentScrollbar
          scrollsToTop={false}
          style={{ maxHeight: windowHeight * MAX_CONTENT_HEIGHT_RATIO }}
        >
          {children}
        </ScrollView>
      ) : null}
    </SurfaceView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: layout.touchTarget,
    paddingHorizontal: spacing.xs,
  },
  // Equal sides keep the title centered until a long title needs the unused width.
  side: { flex: 1, flexDirection: "row", alignItems: "center", minWidth: layout.touchTarget },
  wideSide: { minWidth: 2 * layout.touchTarget },
  trailingSide: { justifyContent: "flex-end" },
});
