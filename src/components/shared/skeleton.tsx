import { useEffect } from "react";
import type { DimensionValue } from "react-native";
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { radius } from "@/theme/metrics";
import { useTheme } from "@/theme/use-theme";

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

/** A pulsing block in the shape of loading content. Reanimated stops it under reduce-motion. */
export function Skeleton({ width = "100%", height = 16 }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius.tag, backgroundColor: colors.track },
        pulseStyle,
      ]}
    />
  );
}
