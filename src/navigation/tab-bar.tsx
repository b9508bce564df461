import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import type { Route } from "@react-navigation/native";
import { type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/shared/icon";
import { Text } from "@/components/shared/text";
import { Touchable } from "@/components/shared/touchable";
import { layout, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import type { TabParamList } from "./types";

const TAB_ICONS: Record<string, IconName> = {
  Today: "today",
  Jobs: "build",
  Clients: "people",
  Billing: "receipt-long",
  More: "more-horiz",
} satisfies Record<keyof TabParamList, IconName>;

/** The largest scale at which five labels fit on a screen 360 dp wide. */
const MAX_LABEL_SCALE = 1.5;

interface TabBarProps extends BottomTabBarProps {
  /** Bars for whatever is running, stacked above the tabs. */
  children: ReactNode;
}

export function TabBar({ state, navigation, insets, children }: TabBarProps) {
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route: Route<string>): void {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}>
      {children}
      <View
        role="tablist"
        style={[
          styles.bar,
          {
            backgroundColor: colors.card,
            borderColor: colors.border,
            paddingBottom: insets.bottom,
          },
        ]}
      >
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? "link" : "muted";
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[route.name]} size={26} color={color} />
              <Text variant="small" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {route.name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: 1, paddingHorizontal: spacing.xs },
  tab: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    minHeight: layout.touchTarget,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
