/** Degrees, WGS 84. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export const METERS_PER_MILE = 1609.344;

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeScale =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latitudeTerm + longitudeScale * longitudeTerm);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** The length of the straight segments that join `points` in order. */
export function calculatePathMeters(points: readonly Coordinates[]): number {
  return points
    .slice(1)
    .reduce((meters, point, index) => meters + calculateDistanceMeters(points[index], point), 0);
}
