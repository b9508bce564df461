import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Polyline, Rect } from "react-native-svg";

import type { MapViewProps } from "@/adapters/map-view/map-view-adapter";

const PALETTES = {
  light: { land: "#E8ECF1", road: "#FFFFFF", park: "#CFE9D6", water: "#C9DDF6" },
  dark: { land: "#1F2A3F", road: "#303D57", park: "#1E3D36", water: "#1B3359" },
};
const MAIN_ROADS = "M0 34H360M0 76H262M50 0V110M120 0V110M0 104L112 0";
const SIDE_ROADS = "M196 0V110M262 0V76M322 0V72";
const LAKE = "M256 110C270 88 310 80 360 80V110Z";
const HORIZONTAL_PADDING = 44;
const VERTICAL_PADDING = 24;
const MARKER_BOX_SIZE = 40;

/** Maps the range of `values` onto `start..end`. Equal values go to the middle. */
function scaleValues(values: number[], start: number, end: number): number[] {
  const minimum = Math.min(...values);
  const span = Math.max(...values) - minimum;
  return values.map((value) => start + (end - start) * (span ? (value - minimum) / span : 0.5));
}

/** A schematic map: invented streets, with the markers stretched to fill the view. */
export function StandInMapView({ markers, lineColor, colorScheme }: MapViewProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const palette = PALETTES[colorScheme];
  const longitudes = markers.map(({ coordinates }) => coordinates.lng);
  const latitudes = markers.map(({ coordinates }) => coordinates.lat);
  const xs = scaleValues(longitudes, HORIZONTAL_PADDING, width - HORIZONTAL_PADDING);
  const ys = scaleValues(latitudes, height - VERTICAL_PADDING, VERTICAL_PADDING);

  return (
    <View style={styles.map} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <Svg width={width} height={height} viewBox="0 0 360 110" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={110} fill={palette.land} />
        <Rect x={129} y={4} width={58} height={25} rx={4} fill={palette.park} />
        <Path d={LAKE} fill={palette.water} />
        <Path d={MAIN_ROADS} stroke={palette.road} strokeWidth={5} />
        <Path d={SIDE_ROADS} stroke={palette.road} strokeWidth={3} />
      </Svg>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Polyline
          points={xs.map((x, index) => `${x},${ys[index]}`).join(" ")}
          fill="none"
          stroke={lineColor}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="2 6"
        />
      </Svg>
      {markers.map(({ id, element }, index) => (
        <View key={id} style={[styles.marker, { left: xs[index], top: ys[index] }]}>
          {element}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  marker: {
    position: "absolute",
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
});
