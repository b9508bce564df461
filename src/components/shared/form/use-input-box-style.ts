import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { radius, spacing } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

interface InputBoxState {
  isActive: boolean;
  isInvalid: boolean;
}

/** The bordered box shared by text inputs and by the fields that open a picker. */
export function useInputBoxStyle({ isActive, isInvalid }: InputBoxState): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [
    styles.box,
    { backgroundColor: colors.input, borderColor: colors.inputBorder },
    isActive && { borderColor: colors.link },
    isInvalid && { borderColor: colors.danger },
  ];
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    minHeight: 50,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.input,
  },
});
