import { StyleSheet, View, type FlexStyle, type ViewProps } from "react-native";

import { spacing, type Spacing } from "@/theme/metrics";

interface ColumnProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Fills the remaining space of its parent. */
  grow?: boolean;
}

export function Column({ gap = "none", align, justify, grow, style, ...viewProps }: ColumnProps) {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        grow && styles.grow,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
