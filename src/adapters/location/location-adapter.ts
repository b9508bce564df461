import type { Coordinates } from "@/domain/coordinates";
import type { LocationFix } from "@/domain/trip-distance";

/** `approximate` positions are a mile or more off: enough to order stops, not to measure a trip. */
export type LocationPermission = "granted" | "approximate" | "denied" | "undetermined";

export interface LocationAdapter {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt, unless the user has already answered it. */
  requestPermission(): Promise<LocationPermission>;
  /** Whether location is switched on for the whole device. */
  hasServicesEnabled(): Promise<boolean>;
  /** Undefined without permission, or if no position arrives within the timeout. */
  getCurrentPosition(): Promise<Coordinates | undefined>;
  /** Undefined for an unknown address. Rejects offline, and on Android without permission. */
  geocodeAddress(address: string): Promise<Coordinates | undefined>;
  /** Undefined if `position` has no address. Rejects like `geocodeAddress`. */
  reverseGeocode(position: Coordinates): Promise<string | undefined>;
  /** Appends fixes to the stored track `trackId`, also in the background. Call it in the foreground. */
  startTracking(trackId: string): Promise<void>;
  /** Keeps the stored track. Does nothing if tracking is off. */
  stopTracking(): Promise<void>;
  readTrack(trackId: string): Promise<LocationFix[]>;
  deleteTrack(trackId: string): Promise<void>;
  /** Calls `listener` after fixes are stored. Returns the function that unsubscribes. */
  subscribeToFixes(listener: () => void): () => void;
}
