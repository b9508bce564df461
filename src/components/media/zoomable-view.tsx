import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

interface ZoomableViewProps {
  /** A pager must not scroll while its page is zoomed, since a drag then pans the page. */
  onZoomChange?: (isZoomed: boolean) => void;
  children: ReactNode;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits a translation so that the scaled content still covers a frame of `length`. */
function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent. A pinch or a double tap zooms, and a drag pans while zoomed. */
export function ZoomableView({ onZoomChange, children }: ZoomableViewProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  const reportZoom = useEffectEvent((value: boolean) => onZoomChange?.(value));
  useEffect(() => {
    if (!isZoomed) return;
    reportZoom(true);
    return () => reportZoom(false);
  }, [isZoomed]);

  /** The transform at `scale` that keeps the content under the focal point in position. */
  function getZoomedTransform(scale: number, focalX: number, focalY: number) {
    "worklet";
    const current = transform.get();
    const ratio = scale / current.scale;
    return {
      scale,
      x: clampOffset(current.x * ratio + (focalX - width / 2) * (1 - ratio), width, scale),
      y: clampOffset(current.y * ratio + (focalY - height / 2) * (1 - ratio), height, scale),
    };
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(getZoomedTransform(scale, focalX, focalY));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set({
        scale,
        x: clampOffset(x + changeX, width, scale),
        y: clampOffset(y + changeY, height, scale),
      });
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(getZoomedTransform(scale, x, y)));
      scheduleOnRN(setIsZoomed, scale > 1);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.frame} onLayout={(event) => setSize(event.nativeEvent.layout)}>
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden" },
  content: { flex: 1 },
});
