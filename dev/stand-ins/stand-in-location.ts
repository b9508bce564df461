import type { LocationAdapter, LocationPermission } from "@/adapters/location/location-adapter";
import type { NetworkAdapter } from "@/adapters/network/network-adapter";
import { calculateDistanceMeters, type Coordinates } from "@/domain/coordinates";
import type { LocationFix } from "@/domain/trip-distance";

const DRIVING_SPEED_METERS_PER_SECOND = 15;
const FIX_SPACING_METERS = 60;
const ADDRESS_RADIUS_METERS = 150;

/** The demo's street addresses, at invented positions around Austin. */
export const STREET_POSITIONS = {
  "2210 Burleson Rd": { lat: 30.2262, lng: -97.7318 },
  "418 Alder St": { lat: 30.2565, lng: -97.7634 },
  "2260 Quarry Rd": { lat: 30.2891, lng: -97.7712 },
  "7 Lakeview Dr": { lat: 30.3342, lng: -97.7668 },
  "905 Juniper Ct": { lat: 30.2706, lng: -97.7281 },
  "310 Harbor Blvd": { lat: 30.3518, lng: -97.6942 },
  "1500 Depot Rd": { lat: 30.2612, lng: -97.6905 },
  "64 Market St": { lat: 30.2668, lng: -97.7452 },
  "92 Pine Ave": { lat: 30.2371, lng: -97.7846 },
  "31 Sycamore Ln": { lat: 30.3079, lng: -97.7263 },
  "1184 Orchard Way": { lat: 30.2004, lng: -97.7921 },
  "550 Foothill Dr": { lat: 30.3124, lng: -97.8047 },
  "18 Cedar Pl": { lat: 30.2987, lng: -97.7004 },
  "7702 County Rd 9": { lat: 30.1683, lng: -97.6712 },
  "240 Elm St": { lat: 30.2783, lng: -97.7556 },
  "83 Willow Bend": { lat: 30.1921, lng: -97.7483 },
  "1421 Ridge Ave": { lat: 30.3611, lng: -97.7419 },
  "56 Birch St": { lat: 30.3263, lng: -97.7187 },
  "309 Canal St": { lat: 30.2489, lng: -97.7152 },
  "12 Mill Creek Rd": { lat: 30.2238, lng: -97.8351 },
} satisfies Record<string, Coordinates>;

const INITIAL_POSITION = STREET_POSITIONS["2210 Burleson Rd"];

export interface StandInLocation extends LocationAdapter {
  readonly isTracking: boolean;
  /** The permission starts as "undetermined", which a request turns into "granted". */
  setPermission(permission: LocationPermission): void;
  setServicesEnabled(isEnabled: boolean): void;
  setPosition(position: Coordinates): void;
  /** Restores the initial permission and position. */
  resetState(): void;
  /** Plays a drive at once: north or south, then east or west, as on a street grid. */
  driveTo(destination: keyof typeof STREET_POSITIONS | Coordinates): void;
}

export function createStandInLocation(network: NetworkAdapter): StandInLocation {
  const tracks = new Map<string, LocationFix[]>();
  const listeners = new Set<() => void>();
  let activeTrack: LocationFix[] | undefined;
  let permission: LocationPermission = "undetermined";
  let hasServicesEnabled = true;
  let position: Coordinates = INITIAL_POSITION;
  let timestampMs = 0;
  let isOnline = true;
  network.subscribe((nextIsOnline) => (isOnline = nextIsOnline));

  function moveTo(nextPosition: Coordinates): void {
    const distanceMeters = calculateDistanceMeters(position, nextPosition);
    const durationMs = (distanceMeters / DRIVING_SPEED_METERS_PER_SECOND) * 1000;
    timestampMs = Math.max(timestampMs, Date.now()) + durationMs;
    position = nextPosition;
    activeTrack?.push({ ...position, accuracyMeters: 5, timestampMs });
  }

  function driveStraightTo(end: Coordinates): void {
    const start = position;
    const fixCount = Math.ceil(calculateDistanceMeters(start, end) / FIX_SPACING_METERS) || 1;
    for (let index = 1; index <= fixCount; index += 1) {
      moveTo({
        lat: start.lat + ((end.lat - start.lat) * index) / fixCount,
        lng: start.lng + ((end.lng - start.lng) * index) / fixCount,
      });
    }
    listeners.forEach((listener) => listener());
  }

  function listStreets(): [string, Coordinates][] {
    if (!isOnline) throw new Error("Geocoding requires a network connection");
    return Object.entries(STREET_POSITIONS);
  }

  return {
    get isTracking() {
      return activeTrack !== undefined;
    },
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") permission = "granted";
      return permission;
    },
    hasServicesEnabled: async () => hasServicesEnabled,
    async getCurrentPosition() {
      const isPermitted = permission === "granted" || permission === "approximate";
      return isPermitted && hasServicesEnabled ? position : undefined;
    },
    geocodeAddress: async (address) =>
      listStreets().find(([street]) => address.startsWith(street))?.[1],
    async reverseGeocode(target) {
      const match = listStreets().find(
        ([, candidate]) => calculateDistanceMeters(candidate, target) < ADDRESS_RADIUS_METERS,
      );
      return match && `${match[0]}, Austin, TX`;
    },
    async startTracking(trackId) {
      if (permission === "denied") throw new Error('startTracking failed: permission is "denied"');
      activeTrack = tracks.get(trackId) ?? [];
      tracks.set(trackId, activeTrack);
      driveStraightTo(position);
    },
    async stopTracking() {
      activeTrack = undefined;
    },
    readTrack: async (trackId) => [...(tracks.get(trackId) ?? [])],
    deleteTrack: async (trackId) => void tracks.delete(trackId),
    subscribeToFixes(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setServicesEnabled(isEnabled) {
      hasServicesEnabled = isEnabled;
    },
    setPosition(nextPosition) {
      position = nextPosition;
    },
    resetState() {
      permission = "undetermined";
      hasServicesEnabled = true;
      position = INITIAL_POSITION;
    },
    driveTo(destination) {
      const end = typeof destination === "string" ? STREET_POSITIONS[destination] : destination;
      driveStraightTo({ lat: end.lat, lng: position.lng });
      driveStraightTo(end);
    },
  };
}
