import { sumBy } from "@/utils/collections";

import {
  calculateDistanceMeters,
  calculatePathMeters,
  type Coordinates,
  METERS_PER_MILE,
} from "./coordinates";

export interface LocationFix extends Coordinates {
  /** The radius that contains the true position about two times in three. */
  accuracyMeters: number;
  timestampMs: number;
}

export interface TrackSummary {
  /** Rounded to hundredths. */
  miles: number;
  /** Absent, like `endPosition`, if the track has no usable fix. */
  startPosition?: Coordinates;
  endPosition?: Coordinates;
}

/** A linked list of fixes, latest first, each reachable from the previous one. */
interface FixSequence {
  fix: LocationFix;
  fixCount: number;
  previous?: FixSequence;
}

const MAX_ACCURACY_METERS = 100;
/** About 135 mph. */
const MAX_SPEED_METERS_PER_SECOND = 60;
const LOOKBACK_FIX_COUNT = 30;
const MIN_STEP_METERS = 20;
/** Two fixes of one position are rarely further apart than this times their summed accuracies. */
const NOISE_FACTOR = 1.75;

function isUsableFix({ lat, lng, accuracyMeters }: LocationFix): boolean {
  // A receiver without a position reports (0, 0), or on iOS a negative accuracy.
  const hasPosition = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return hasPosition && accuracyMeters >= 0 && accuracyMeters <= MAX_ACCURACY_METERS;
}

function isReachable(from: LocationFix, to: LocationFix): boolean {
  const elapsedSeconds = (to.timestampMs - from.timestampMs) / 1000;
  const rangeMeters = MAX_SPEED_METERS_PER_SECOND * elapsedSeconds;
  return calculateDistanceMeters(from, to) <= rangeMeters + from.accuracyMeters + to.accuracyMeters;
}

/**
 * Keeps the longest subsequence that a vehicle could have driven. Comparing each fix with the last
 * accepted one instead would let a wrong first fix reject the correct ones after it.
 */
function removeOutliers(fixes: readonly LocationFix[]): LocationFix[] {
  let recentSequences: FixSequence[] = [];
  let longestSequence: FixSequence | undefined;

  for (const fix of fixes) {
    let sequence: FixSequence = { fix, fixCount: 1 };
    for (const previous of [...recentSequences, longestSequence]) {
      if (previous && previous.fixCount >= sequence.fixCount && isReachable(previous.fix, fix)) {
        sequence = { fix, fixCount: previous.fixCount + 1, previous };
      }
    }
    recentSequences = [sequence, ...recentSequences].slice(0, LOOKBACK_FIX_COUNT);
    if (sequence.fixCount > (longestSequence?.fixCount ?? 0)) longestSequence = sequence;
  }

  const keptFixes: LocationFix[] = [];
  for (let node = longestSequence; node; node = node.previous) keptFixes.push(node.fix);
  return keptFixes.reverse();
}

function hasMoved(from: LocationFix, to: LocationFix): boolean {
  const noiseMeters = NOISE_FACTOR * (from.accuracyMeters + to.accuracyMeters);
  return calculateDistanceMeters(from, to) > Math.max(MIN_STEP_METERS, noiseMeters);
}

/**
 * Starts a new cluster at each fix that is further from the current cluster's first fix than noise
 * explains. Jitter while parked stays in one cluster, and slow movement still leaves it.
 */
function splitIntoClusters(fixes: readonly LocationFix[]): LocationFix[][] {
  const clusters: LocationFix[][] = [];
  for (const fix of fixes) {
    const cluster = clusters.at(-1);
    if (cluster && !hasMoved(cluster[0], fix)) cluster.push(fix);
    else clusters.push([fix]);
  }
  return clusters;
}

/** The mean position, weighted by inverse variance. */
function calculateCentroid(fixes: readonly LocationFix[]): Coordinates {
  const getWeight = (fix: LocationFix): number => 1 / Math.max(1, fix.accuracyMeters) ** 2;
  const totalWeight = sumBy(fixes, getWeight);
  return {
    lat: sumBy(fixes, (fix) => fix.lat * getWeight(fix)) / totalWeight,
    lng: sumBy(fixes, (fix) => fix.lng * getWeight(fix)) / totalWeight,
  };
}

function calculateTrackMeters(fixes: readonly LocationFix[]): number {
  const clusters = splitIntoClusters(fixes);
  if (clusters.length < 2) return 0;
  const points = [fixes[0], ...clusters.map(calculateCentroid), fixes[fixes.length - 1]];
  return calculatePathMeters(points);
}

/** `fixes` may be in any order. A gap counts as a straight line. */
export function summarizeTrack(fixes: readonly LocationFix[]): TrackSummary {
  const path = removeOutliers(
    fixes.filter(isUsableFix).sort((fix, other) => fix.timestampMs - other.timestampMs),
  );
  return {
    miles: Math.round((calculateTrackMeters(path) / METERS_PER_MILE) * 100) / 100,
    startPosition: path.at(0),
    endPosition: path.at(-1),
  };
}
