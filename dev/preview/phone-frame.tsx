import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/shared/icon";
import { Text } from "@/components/shared/text";
import { radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";
import { PHONE_INSETS } from "@dev/stand-ins/stand-in-safe-area";

/** Limits the browser preview to a phone's width, and draws the system bars over its insets. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <View style={[styles.page, { backgroundColor: colors.border }]}>
      <View style={[styles.phone, { backgroundColor: colors.header }]}>
        {children}
        <View aria-hidden style={styles.statusBar}>
          <Text variant="bodyStrong" color="onPrimary" allowFontScaling={false}>
            9:41
          </Text>
          <View style={styles.statusIcons}>
            <Icon name="signal-cellular-alt" size={16} color="onPrimary" />
            <Icon name="wifi" size={16} color="onPrimary" />
            <Icon name="battery-full" size={16} color="onPrimary" />
          </View>
        </View>
        <View style={[styles.homeIndicator, { backgroundColor: colors.muted }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: "center" },
  phone: { flex: 1, width: "100%", maxWidth: 430, overflow: "hidden" },
  statusBar: {
    position: "absolute",
    top: 0,
    right: 0,
    left: 0,
    height: PHONE_INSETS.top,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.xxl,
    pointerEvents: "none",
  },
  statusIcons: { flexDirection: "row" },
  homeIndicator: {
    position: "absolute",
    bottom: spacing.sm,
    alignSelf: "center",
    width: 134,
    height: 5,
    borderRadius: radius.pill,
    pointerEvents: "none",
  },
});
