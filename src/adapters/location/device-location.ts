import * as Location from "expo-location";
import { defineTask } from "expo-task-manager";

import { openExpoSqlite } from "@/adapters/sqlite/device-sqlite";
import type { LocationFix } from "@/domain/trip-distance";

import type { LocationAdapter, LocationPermission } from "./location-adapter";
import { TrackStore } from "./track-store";

const TRACKING_TASK_NAME = "record-trip";
const POSITION_TIMEOUT_MS = 10_000;
const MAX_POSITION_AGE_MS = 60_000;

const TRACKING_OPTIONS: Location.LocationTaskOptions = {
  accuracy: Location.Accuracy.Highest,
  activityType: Location.ActivityType.AutomotiveNavigation,
  distanceInterval: 20,
  timeInterval: 2000,
  // iOS otherwise pauses at a long stop, and does not resume in the background.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: "Recording your trip",
    notificationBody: "Open Jackstand to end it when you arrive.",
    killServiceOnDestroy: false,
  },
};

const trackStore = new TrackStore(() => openExpoSqlite("tracks.db"));
const fixListeners = new Set<() => void>();

function toFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // A negative accuracy marks the fix as unusable.
    accuracyMeters: coords.accuracy ?? -1,
    timestampMs: timestamp,
  };
}

// At module scope, because the system can load the bundle for this task alone and mount no view.
defineTask<{ locations: Location.LocationObject[] }>(
  TRACKING_TASK_NAME,
  async ({ data, error }) => {
    // An error is a lost signal or permission, which leaves a gap in the track.
    if (error) return;
    await trackStore.appendFixes(data.locations.map(toFix));
    fixListeners.forEach((listener) => listener());
  },
);

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (!response.granted) return response.status === "undetermined" ? "undetermined" : "denied";
  const isApproximate =
    response.android?.accuracy === "coarse" || response.ios?.accuracy === "reduced";
  return isApproximate ? "approximate" : "granted";
}

function formatAddress(address: Location.LocationGeocodedAddress): string {
  const { streetNumber, street, name, city, region } = address;
  const streetLine = street ? [streetNumber, street].filter(Boolean).join(" ") : name;
  return [streetLine, city, region].filter(Boolean).join(", ");
}

async function requestPosition(): Promise<Location.LocationObject> {
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return recentPosition ?? Location.getCurrentPositionAsync();
}

export const deviceLocation: LocationAdapter = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  hasServicesEnabled: () => Location.hasServicesEnabledAsync(),

  getCurrentPosition() {
    return new Promise((resolve) => {
      const timeout = setTimeout(() => resolve(undefined), POSITION_TIMEOUT_MS);
      requestPosition()
        .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }))
        .catch(() => resolve(undefined))
        .finally(() => clearTimeout(timeout));
    });
  },

  async geocodeAddress(address) {
    const match = (await Location.geocodeAsync(address)).at(0);
    return match && { lat: match.latitude, lng: match.longitude };
  },

  async reverseGeocode({ lat, lng }) {
    const match = (await Location.reverseGeocodeAsync({ latitude: lat, longitude: lng })).at(0);
    return (match && formatAddress(match)) || undefined;
  },

  async startTracking(trackId) {
    await trackStore.setActiveTrack(trackId);
    await Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, TRACKING_OPTIONS);
  },

  async stopTracking() {
    if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
    }
    await trackStore.clearActiveTrack();
  },

  readTrack: (trackId) => trackStore.readTrack(trackId),
  deleteTrack: (trackId) => trackStore.deleteTrack(trackId),

  subscribeToFixes(listener) {
    fixListeners.add(listener);
    return () => void fixListeners.delete(listener);
  },
};
