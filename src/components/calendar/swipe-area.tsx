import type { ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

interface SwipeAreaProps {
  /** `step` is 1 for a swipe to the left and -1 for one to the right. */
  onSwipe: (step: 1 | -1) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const MIN_HORIZONTAL_DISTANCE = 32;
const MAX_VERTICAL_DISTANCE = 16;

export function SwipeArea({ onSwipe, style, children }: SwipeAreaProps) {
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_HORIZONTAL_DISTANCE, MIN_HORIZONTAL_DISTANCE])
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) onSwipe(translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View style={style}>{children}</View>
    </GestureDetector>
  );
}
