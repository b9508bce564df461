import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "@/theme/metrics";

const MIN_FIELD_WIDTH = 100;

interface FieldRowProps {
  children: ReactNode;
}

/** Short fields side by side in equal widths. They wrap when the system text size is large. */
export function FieldRow({ children }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { minWidth: MIN_FIELD_WIDTH * fontScale }];

  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={cellStyle}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  cell: { flex: 1 },
});
