import { View } from "react-native";

import type { MapViewProps } from "@/adapters/map-view/map-view-adapter";

/** Renders the markers in order, each labelled with its coordinates. */
export function FakeMapView({ markers }: MapViewProps) {
  return (
    <View>
      {markers.map(({ id, coordinates, element }) => (
        <View key={id} accessibilityLabel={`Marker at ${coordinates.lat}, ${coordinates.lng}`}>
          {element}
        </View>
      ))}
    </View>
  );
}
