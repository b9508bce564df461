import fc from "fast-check";

import {
  calculateDistanceMeters,
  calculatePathMeters,
  type Coordinates,
} from "@/domain/coordinates";
import { orderStops } from "@/domain/route";

export interface SampleDay {
  origin: Coordinates;
  stops: Coordinates[];
}

/** Uniform in a square of about 25 by 25 miles. */
const coordinatesArbitrary = fc
  .tuple(fc.nat(36_000), fc.nat(42_000))
  .map(([north, east]) => ({ lat: 30.1 + north / 1e5, lng: -97.95 + east / 1e5 }));

/** The same days on every call. */
export function generateDays(dayCount: number, stopCount: number): SampleDay[] {
  const dayArbitrary = fc.record({
    origin: coordinatesArbitrary,
    stops: fc.array(coordinatesArbitrary, { minLength: stopCount, maxLength: stopCount }),
  });
  return fc.sample(dayArbitrary, { numRuns: dayCount, seed: stopCount, unbiased: true });
}

/** An equal number of days for each stop count from 5 to 12. */
export function generateTypicalDays(dayCount: number): SampleDay[] {
  const stopCounts = [5, 6, 7, 8, 9, 10, 11, 12];
  return stopCounts.flatMap((stopCount) => generateDays(dayCount / stopCounts.length, stopCount));
}

/** The length of the shortest open path, by the Held-Karp algorithm. */
function calculateShortestMeters({ origin, stops }: SampleDay): number {
  const stopCount = stops.length;
  const distances = stops.map((from) => stops.map((to) => calculateDistanceMeters(from, to)));
  // Indexed by the bit mask of the visited stops, then by the last of them.
  const costs = new Float64Array(stopCount << stopCount).fill(Infinity);
  stops.forEach((stop, index) => {
    costs[(1 << index) * stopCount + index] = calculateDistanceMeters(origin, stop);
  });
  for (let visited = 1; visited < 1 << stopCount; visited++) {
    for (let last = 0; last < stopCount; last++) {
      if (!(visited & (1 << last))) continue;
      for (let next = 0; next < stopCount; next++) {
        if (visited & (1 << next)) continue;
        const cost = costs[visited * stopCount + last] + distances[last][next];
        const index = (visited | (1 << next)) * stopCount + next;
        if (cost < costs[index]) costs[index] = cost;
      }
    }
  }
  return Math.min(...costs.slice(-stopCount));
}

/** How much longer the path of `orderStops` is than the shortest, in percent. */
export function calculateGapPercent(day: SampleDay): number {
  const meters = calculatePathMeters([day.origin, ...orderStops(day.origin, day.stops)]);
  return (meters / calculateShortestMeters(day) - 1) * 100;
}
