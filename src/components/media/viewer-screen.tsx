import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "@/components/shared/screen";
import type { ScreenHeaderProps } from "@/components/shared/screen-header";

/** A dark screen whose fixed body fills the safe area. */
export function ViewerScreen({ children, ...headerProps }: ScreenHeaderProps) {
  const insets = useSafeAreaInsets();
  return (
    <Screen surface="header" navigationButton="close" scrollable={false} {...headerProps}>
      <View style={[styles.body, { paddingBottom: insets.bottom }]}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
