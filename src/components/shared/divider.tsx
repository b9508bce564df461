import { StyleSheet, View } from "react-native";

import { layout } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

interface DividerProps {
  /** Aligns the ends with the content of list rows. */
  inset?: boolean;
}

export function Divider({ inset = false }: DividerProps) {
  const { colors } = useTheme();
  return <View style={[styles.line, { backgroundColor: colors.border }, inset && styles.inset]} />;
}

const styles = StyleSheet.create({
  line: { height: 1 },
  inset: { marginHorizontal: layout.cardPadding },
});
