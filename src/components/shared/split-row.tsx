import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/metrics";
import { useIsLargeText } from "@/theme/use-is-large-text";

interface SplitRowProps {
  /** Keeps its natural width, so that an amount or a badge is not broken by a long name. */
  trailing?: ReactNode;
  /** With large text, keeps the two on one line if they fit there. */
  wrap?: boolean;
  children: ReactNode;
}

/** Text with a value or badge at its trailing edge. With large text the two are stacked. */
export function SplitRow({ trailing, wrap = false, children }: SplitRowProps) {
  const largeTextStyles = wrap ? wrappingStyles : stackedStyles;
  const styles = useIsLargeText() ? largeTextStyles : inlineStyles;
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

const wrappingStyles = StyleSheet.create({
  container: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  main: { maxWidth: "100%" },
  trailing: { flexGrow: 1, maxWidth: "100%", alignItems: "flex-end" },
});

const stackedStyles = StyleSheet.create({
  container: { gap: spacing.xs },
  main: { alignSelf: "stretch" },
  trailing: { alignItems: "flex-start", gap: spacing.xs },
});
