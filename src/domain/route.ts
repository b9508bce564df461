import { calculateDistanceMeters, type Coordinates } from "./coordinates";

const MAX_SEGMENT_LENGTH = 3;
/** Keeps floating-point error from counting as an improvement, which could loop forever. */
const MIN_GAIN_METERS = 1e-6;
/** The limit of restarts times stops, which lets each of 12 stops be tried as the first. */
const RESTART_BUDGET = 144;

/** Meters between nodes. Node 0 is the origin, and the last node is the end of the path. */
type DistanceMatrix = number[][];

/** Nodes in visiting order. The first and the last never move. */
type Path = number[];

/** The end node is at distance 0 from every point, so the path can finish at any stop. */
function buildDistanceMatrix(points: readonly Coordinates[]): DistanceMatrix {
  const rows = points.map((from) => [...points.map((to) => calculateDistanceMeters(from, to)), 0]);
  return [...rows, rows[0].map(() => 0)];
}

function measurePath(path: Path, distances: DistanceMatrix): number {
  return path.slice(1).reduce((meters, node, index) => meters + distances[path[index]][node], 0);
}

function buildNearestNeighborPath(
  firstNode: number,
  stopNodes: readonly number[],
  distances: DistanceMatrix,
): Path {
  const path = [0, firstNode];
  let unvisited = stopNodes.filter((node) => node !== firstNode);
  while (unvisited.length > 0) {
    const row = distances[path[path.length - 1]];
    const nearest = unvisited.reduce((best, node) => (row[node] < row[best] ? node : best));
    path.push(nearest);
    unvisited = unvisited.filter((node) => node !== nearest);
  }
  return [...path, distances.length - 1];
}

/** One 2-opt pass, in place: reverses segments. Returns whether `path` became shorter. */
function applyTwoOpt(path: Path, distances: DistanceMatrix): boolean {
  let isImproved = false;
  for (let start = 1; start < path.length - 2; start++) {
    for (let end = start + 1; end < path.length - 1; end++) {
      const fromPrevious = distances[path[start - 1]];
      const fromNext = distances[path[end + 1]];
      const currentMeters = fromPrevious[path[start]] + fromNext[path[end]];
      const reversedMeters = fromPrevious[path[end]] + fromNext[path[start]];
      if (currentMeters - reversedMeters > MIN_GAIN_METERS) {
        path.splice(start, end - start + 1, ...path.slice(start, end + 1).reverse());
        isImproved = true;
      }
    }
  }
  return isImproved;
}

/** Moves `path[start..end]`, in either direction, to the first edge where `path` gets shorter. */
function relocateSegment(
  path: Path,
  start: number,
  end: number,
  distances: DistanceMatrix,
): boolean {
  const fromHead = distances[path[start]];
  const fromTail = distances[path[end]];
  const previous = path[start - 1];
  const next = path[end + 1];
  const removalGain = fromHead[previous] + fromTail[next] - distances[previous][next];

  for (let index = 1; index < path.length; index++) {
    if (index >= start && index <= end + 1) continue;
    const left = path[index - 1];
    const right = path[index];
    const forwardMeters = fromHead[left] + fromTail[right];
    const reversedMeters = fromTail[left] + fromHead[right];
    const insertionCost = Math.min(forwardMeters, reversedMeters) - distances[left][right];
    if (removalGain - insertionCost > MIN_GAIN_METERS) {
      const segment = path.splice(start, end - start + 1);
      if (reversedMeters < forwardMeters) segment.reverse();
      path.splice(index < start ? index : index - segment.length, 0, ...segment);
      return true;
    }
  }
  return false;
}

/** One Or-opt pass, in place: relocates short segments. Returns whether `path` became shorter. */
function applyOrOpt(path: Path, distances: DistanceMatrix): boolean {
  let isImproved = false;
  for (let length = 1; length <= MAX_SEGMENT_LENGTH; length++) {
    for (let start = 1; start + length < path.length; start++) {
      if (relocateSegment(path, start, start + length - 1, distances)) isImproved = true;
    }
  }
  return isImproved;
}

function improvePath(path: Path, distances: DistanceMatrix): void {
  let isImproved = true;
  while (isImproved) {
    isImproved = applyTwoOpt(path, distances) || applyOrOpt(path, distances);
  }
}

/**
 * Returns `stops` in a short visiting order from `origin`, with no return leg: nearest neighbor,
 * improved by 2-opt and Or-opt. Restarts from other first stops escape most local optima.
 */
export function orderStops<T extends Coordinates>(origin: Coordinates, stops: readonly T[]): T[] {
  if (stops.length < 2) return [...stops];

  const distances = buildDistanceMatrix([origin, ...stops]);
  const stopNodes = stops
    .map((_, index) => index + 1)
    .sort((first, second) => distances[0][first] - distances[0][second]);
  const firstNodes = stopNodes.slice(0, Math.ceil(RESTART_BUDGET / stops.length));
  const candidates = firstNodes.map((firstNode) => {
    const path = buildNearestNeighborPath(firstNode, stopNodes, distances);
    improvePath(path, distances);
    return { path, meters: measurePath(path, distances) };
  });
  const shortest = candidates.reduce((best, other) => (other.meters < best.meters ? other : best));
  return shortest.path.slice(1, -1).map((node) => stops[node - 1]);
}
