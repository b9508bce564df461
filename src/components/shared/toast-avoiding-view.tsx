import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { useToastStore } from "@/stores/toast-store";

interface ToastAvoidingViewProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

const TOAST_CLEARANCE = 80;

/** Lifts a floating button while a toast occupies its position. */
export function ToastAvoidingView({ style, children }: ToastAvoidingViewProps) {
  const isToastVisible = useToastStore((state) => state.toast !== undefined);
  const liftStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isToastVisible ? -TOAST_CLEARANCE : 0) }],
  }));
  return <Animated.View style={[style, liftStyle]}>{children}</Animated.View>;
}
