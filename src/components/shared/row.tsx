import { StyleSheet, View, type FlexStyle, type ViewProps } from "react-native";

import { spacing, type Spacing } from "@/theme/metrics";

interface RowProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Fills the remaining space of its parent. */
  grow?: boolean;
  wrap?: boolean;
}

export function Row({
  gap = "sm",
  align = "center",
  justify,
  grow,
  wrap,
  style,
  ...viewProps
}: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        grow && styles.grow,
        wrap && styles.wrap,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  grow: { flex: 1 },
  wrap: { flexWrap: "wrap" },
});
