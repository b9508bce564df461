import { Pressable, StyleSheet } from "react-native";
import type { PressableProps, StyleProp, ViewStyle } from "react-native";

import { useTheme } from "@/theme/use-theme";

interface TouchableProps extends Omit<PressableProps, "style"> {
  /** "fade" suits controls with a background of their own; "highlight" suits rows and icons. */
  feedback?: "fade" | "highlight";
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ feedback = "fade", style, ...pressableProps }: TouchableProps) {
  const { colors } = useTheme();
  const pressedStyle = feedback === "fade" ? styles.faded : { backgroundColor: colors.pressed };
  return (
    <Pressable
      accessibilityRole="button"
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.7 },
});
