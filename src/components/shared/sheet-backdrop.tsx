import type { BottomSheetBackdropProps } from "@gorhom/bottom-sheet";
import { Pressable, StyleSheet } from "react-native";
import Animated, { Extrapolation, interpolate, useAnimatedStyle } from "react-native-reanimated";

import { useTheme } from "@/theme/use-theme";

interface SheetBackdropProps extends BottomSheetBackdropProps {
  onPress: () => void;
}

/** Unlike the library's backdrop, it only reports a press, so that the sheet can refuse to close. */
export function SheetBackdrop({ animatedIndex, style, onPress }: SheetBackdropProps) {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], Extrapolation.CLAMP),
  }));

  return (
    <Animated.View aria-hidden style={[style, { backgroundColor: colors.backdrop }, fadeStyle]}>
      <Pressable focusable={false} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
