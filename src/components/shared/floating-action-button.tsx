import { StyleSheet } from "react-native";

import { shadows } from "@/theme/colors";
import { layout, radius } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

interface FloatingActionButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  icon?: IconName;
}

/** Pass it as a Screen's `floatingAction`, which positions it and keeps content clear of it. */
export function FloatingActionButton({
  accessibilityLabel,
  onPress,
  icon = "add",
}: FloatingActionButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon name={icon} size={28} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.floatingButtonSize,
    height: layout.floatingButtonSize,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    boxShadow: shadows.floating,
  },
});
