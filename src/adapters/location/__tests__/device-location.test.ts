import { openNodeSqlite } from "@test/storage/node-sqlite";

import type { LocationAdapter } from "../location-adapter";

const mockLocation = {
  Accuracy: {},
  ActivityType: {},
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
};
const mockDefineTask = jest.fn();
let mockConnection: ReturnType<typeof openNodeSqlite>;

jest.mock("expo-location", () => mockLocation);
jest.mock("expo-task-manager", () => ({ defineTask: mockDefineTask }));
jest.mock("@/adapters/sqlite/device-sqlite", () => ({
  openExpoSqlite: async () => mockConnection,
}));

/** Evaluates the module afresh, as a new process does. */
function loadAdapter(): LocationAdapter {
  jest.resetModules();
  return jest.requireActual("../device-location").deviceLocation;
}

function deliverFix() {
  const [, runTask] = mockDefineTask.mock.lastCall;
  const location = { coords: { latitude: 30.2, longitude: -97.7, accuracy: 8 }, timestamp: 1000 };
  return runTask({ data: { locations: [location] } });
}

beforeEach(() => {
  mockConnection = openNodeSqlite(":memory:");
});

afterEach(() => {
  jest.useRealTimers();
  return mockConnection.close();
});

it("stores a fix that reaches a new process, in which nothing has called the adapter", async () => {
  await loadAdapter().startTracking("trip");
  const location = loadAdapter();

  await deliverFix();

  expect(await location.readTrack("trip")).toEqual([
    { lat: 30.2, lng: -97.7, accuracyMeters: 8, timestampMs: 1000 },
  ]);
});

it("discards a fix that arrives after tracking stopped", async () => {
  const location = loadAdapter();
  await location.startTracking("trip");
  await location.stopTracking();

  await deliverFix();

  expect(await location.readTrack("trip")).toEqual([]);
});

it("tracks in a foreground service that never pauses", async () => {
  await loadAdapter().startTracking("trip");

  expect(mockLocation.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    mockDefineTask.mock.lastCall[0],
    { pausesUpdatesAutomatically: false, foregroundService: { killServiceOnDestroy: false } },
  ]);
});

it.each([
  [{ granted: true, ios: { accuracy: "full" } }, "granted"],
  [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
  [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: false, status: "denied" }, "denied"],
  [{ granted: false, status: "undetermined" }, "undetermined"],
])("reads the permission %j as %s", async (response, expectedPermission) => {
  mockLocation.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await loadAdapter().getPermission()).toBe(expectedPermission);
});

it("returns no position after the timeout", async () => {
  jest.useFakeTimers();
  mockLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const position = loadAdapter().getCurrentPosition();
  jest.advanceTimersByTime(10_000);

  expect(await position).toBeUndefined();
});

it("formats a reverse geocoded address on one line", async () => {
  mockLocation.reverseGeocodeAsync.mockResolvedValue([
    { name: "418", streetNumber: "418", street: "Alder St", city: "Austin", region: "TX" },
  ]);

  expect(await loadAdapter().reverseGeocode({ lat: 30.2, lng: -97.7 })).toBe(
    "418 Alder St, Austin, TX",
  );
});
