import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/metrics";
import { useIsLargeText } from "@/theme/use-is-large-text";

interface SplitRowProps {
  /** Keeps its natural width, so that an amount or a badge is not broken by a long name. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** Text with a value or badge at its trailing edge. With large text the two are stacked. */
export function SplitRow({ trailing, children }: SplitRowProps) {
  const styles = useIsLargeText() ? stackedStyles : inlineStyles;
  return (
    <View style={styles.container}>
      <View style={styles.main}>{children}</View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const inlineStyles = StyleSheet.create({
  container: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  main: { flex: 1 },
  trailing: { maxWidth: "65%", alignItems: "flex-end", gap: 2 },
});

const stackedStyles = StyleSheet.create({
  container: { gap: spacing.xs },
  main: { alignSelf: "stretch" },
  trailing: { alignItems: "flex-start", gap: spacing.xs },
});
