import { Canvas, DashPathEffect, Line, Path } from "@shopify/react-native-skia";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { buildSignaturePath, type Point, type Stroke } from "@/domain/quotes/signature";
import { useTheme } from "@/theme/use-theme";

interface SignaturePadProps {
  strokes: readonly Stroke[];
  /** Takes an updater, because several touch events can arrive between two renders. */
  onChange: (updateStrokes: (currentStrokes: Stroke[]) => Stroke[]) => void;
}

const PAD_HEIGHT = 156;
const BASELINE_Y = 134;
const BASELINE_INSET = 24;

export function SignaturePad({ strokes, onChange }: SignaturePadProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);

  function clampPoint({ x, y }: Point): Point {
    return { x: Math.min(Math.max(x, 0), width), y: Math.min(Math.max(y, 0), PAD_HEIGHT) };
  }

  function startStroke(point: Point) {
    onChange((current) => [...current, [point]]);
  }

  function extendStroke(point: Point) {
    onChange((current) => [...current.slice(0, -1), [...(current.at(-1) ?? []), point]]);
  }

  // With no minimum distance, the gesture takes the touch before the enclosing ScrollView does.
  const gesture = Gesture.Pan()
    .withTestId("signature")
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => startStroke(clampPoint(event)))
    .onUpdate((event) => extendStroke(clampPoint(event)));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityLabel="Signature pad"
        accessibilityHint="Sign with your finger"
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Canvas style={styles.canvas}>
          <Line
            p1={{ x: BASELINE_INSET, y: BASELINE_Y }}
            p2={{ x: width - BASELINE_INSET, y: BASELINE_Y }}
            color={colors.inputBorder}
            strokeWidth={1}
          >
            <DashPathEffect intervals={[4, 4]} />
          </Line>
          {strokes.length > 0 && (
            <Path
              path={buildSignaturePath(strokes)}
              color={colors.text}
              style="stroke"
              strokeWidth={2.5}
              strokeCap="round"
              strokeJoin="round"
            />
          )}
        </Canvas>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { height: PAD_HEIGHT },
});
