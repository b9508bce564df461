import { Camera, MapView, setTelemetryEnabled, ShapeSource } from "@rnmapbox/maps";
import { render, screen, waitFor } from "@testing-library/react-native";
import { View } from "react-native";

import { createDeviceMapView } from "../device-map-view";

jest.mock("@rnmapbox/maps", () => ({
  Camera: "Camera",
  LineLayer: "LineLayer",
  MapView: "MapView",
  MarkerView: "MarkerView",
  ShapeSource: "ShapeSource",
  StyleURL: { Dark: "dark-style", Light: "light-style" },
  setAccessToken: jest.fn(async () => null),
  setTelemetryEnabled: jest.fn(),
}));

const MARKERS = [
  { id: "first", coordinates: { lat: 30.4, lng: -97.8 }, element: <View /> },
  { id: "second", coordinates: { lat: 30.2, lng: -97.6 }, element: <View /> },
];

function renderMap(props = {}) {
  const DeviceMapView = createDeviceMapView("pk.test");
  render(<DeviceMapView markers={MARKERS} lineColor="blue" colorScheme="light" {...props} />);
}

describe("createDeviceMapView", () => {
  it("returns no map without a token", () => {
    expect(createDeviceMapView("")).toBeUndefined();
  });

  it("disables telemetry", async () => {
    createDeviceMapView("pk.test");

    await waitFor(() => expect(setTelemetryEnabled).toHaveBeenCalledWith(false));
  });

  it("fits the camera to the markers, longitude first", () => {
    renderMap();

    expect(screen.UNSAFE_getByType(Camera).props.bounds).toEqual({
      ne: [-97.6, 30.4],
      sw: [-97.8, 30.2],
    });
  });

  it("draws no line for a single marker", () => {
    renderMap({ markers: MARKERS.slice(0, 1) });

    expect(screen.UNSAFE_queryByType(ShapeSource)).toBeNull();
  });

  it("uses the dark style in the dark color scheme", () => {
    renderMap({ colorScheme: "dark" });

    expect(screen.UNSAFE_getByType(MapView).props.styleURL).toBe("dark-style");
  });
});
