import type { ComponentType, ReactElement } from "react";

import type { Coordinates } from "@/domain/coordinates";

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** Drawn centered on `coordinates`. */
  element: ReactElement;
}

export interface MapViewProps {
  /** At least one. A dashed line joins them in order, and the camera fits them all. */
  markers: readonly MapMarker[];
  lineColor: string;
  colorScheme: "light" | "dark";
}

/** A map that fills its parent and ignores gestures. Undefined in a build without a map token. */
export type MapViewAdapter = ComponentType<MapViewProps> | undefined;
