import type { Point } from "core/geo";
import { placeHeads } from "./pinHeads";

/** What Google's map shows: its centre, and its height and width in degrees. */
export interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

const INDIA = { latitude: 22, longitude: 79, latitudeDelta: 28, longitudeDelta: 28 };
/** About 400 m, so that a lone pin shows its streets. */
const LEAST_SPAN_DEGREES = 0.004;
const MARGIN = 1.5;

function extent(values: number[]) {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { middle: (low + high) / 2, span: Math.max((high - low) * MARGIN, LEAST_SPAN_DEGREES) };
}

export function regionAround(points: Point[]): Region {
  if (points.length === 0) return INDIA;
  const lat = extent(points.map((point) => point.lat));
  const lng = extent(points.map((point) => point.lng));
  return {
    latitude: lat.middle,
    longitude: lng.middle,
    latitudeDelta: lat.span,
    longitudeDelta: lng.span,
  };
}

/** Where each pin's head goes while the region fills the box. A city is small enough to be flat. */
export function headsInRegion(
  tips: Point[],
  region: Region,
  box: { width: number; height: number },
  clearOf: Point[],
): Point[] {
  const north = region.latitude + region.latitudeDelta / 2;
  const west = region.longitude - region.longitudeDelta / 2;
  const perPx = { lat: region.latitudeDelta / box.height, lng: region.longitudeDelta / box.width };
  const toScreen = ({ lat, lng }: Point) => ({
    x: (lng - west) / perPx.lng,
    y: (north - lat) / perPx.lat,
  });
  return placeHeads(tips.map(toScreen), box, clearOf.map(toScreen)).map(({ x, y }) => ({
    lat: north - y * perPx.lat,
    lng: west + x * perPx.lng,
  }));
}
