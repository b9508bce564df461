import {
  Camera,
  LineLayer,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  StyleURL,
} from "@rnmapbox/maps";
import { StyleSheet } from "react-native";

import type { Coordinates } from "@/domain/coordinates";

import type { MapViewAdapter, MapViewProps } from "./map-view-adapter";

/** Bounds around a single point would otherwise zoom in without limit. */
const MAX_ZOOM_LEVEL = 14;
/** The bottom leaves room for the logo and the attribution button, which Mapbox requires. */
const CAMERA_PADDING = { paddingTop: 22, paddingRight: 32, paddingBottom: 44, paddingLeft: 32 };

function toPosition({ lat, lng }: Coordinates): [number, number] {
  return [lng, lat];
}

function getCorner(points: Coordinates[], selectExtreme: typeof Math.max): [number, number] {
  return toPosition({
    lat: selectExtreme(...points.map(({ lat }) => lat)),
    lng: selectExtreme(...points.map(({ lng }) => lng)),
  });
}

function MapboxMapView({ markers, lineColor, colorScheme }: MapViewProps) {
  const points = markers.map(({ coordinates }) => coordinates);
  const cameraStop = {
    bounds: { ne: getCorner(points, Math.max), sw: getCorner(points, Math.min) },
    padding: CAMERA_PADDING,
  };

  return (
    <MapView
      style={styles.map}
      styleURL={colorScheme === "dark" ? StyleURL.Dark : StyleURL.Light}
      attributionEnabled
      logoEnabled
      scaleBarEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      // Android cannot clip a SurfaceView to a card's rounded corners.
      surfaceView={false}
    >
      <Camera
        {...cameraStop}
        defaultSettings={cameraStop}
        maxZoomLevel={MAX_ZOOM_LEVEL}
        animationMode="none"
        animationDuration={0}
      />
      {points.length > 1 && (
        <ShapeSource id="route" shape={{ type: "LineString", coordinates: points.map(toPosition) }}>
          <LineLayer
            id="route-line"
            style={{ lineColor, lineWidth: 3, lineCap: "round", lineDasharray: [0.5, 2] }}
          />
        </ShapeSource>
      )}
      {markers.map(({ id, coordinates, element }) => (
        <MarkerView key={id} coordinate={toPosition(coordinates)} allowOverlap>
          {element}
        </MarkerView>
      ))}
    </MapView>
  );
}

export function createDeviceMapView(
  accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
): MapViewAdapter {
  if (!accessToken) return undefined;
  // On Android, setTelemetryEnabled constructs a map, which throws until the token is set.
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return MapboxMapView;
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
