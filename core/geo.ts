export interface Point {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** Haversine distance. */
export function distanceM(a: Point, b: Point): number {
  const north = Math.sin(((b.lat - a.lat) * RADIANS) / 2);
  const east = Math.sin(((b.lng - a.lng) * RADIANS) / 2);
  const chord = north ** 2 + Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * east ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export const metresPerDegreeEast = (lat: number): number =>
  METRES_PER_DEGREE * Math.cos(lat * RADIANS);

/** The point so many metres north and east of `from`. Good over a city, not over a continent. */
export const shifted = (from: Point, northM: number, eastM: number): Point => ({
  lat: from.lat + northM / METRES_PER_DEGREE,
  lng: from.lng + eastM / metresPerDegreeEast(from.lat),
});
