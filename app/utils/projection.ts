import { METRES_PER_DEGREE, metresPerDegreeEast, type Point, shifted } from "core/geo";

const MARGIN_PX = { x: 32, y: 42 };
// Without a floor, a partner standing at the pin would be drawn a street away.
const MIN_METRES_PER_PX = 1.5;
const MAX_GRID_PX = 90;

const extent = (values: number[]) => {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  return { middle: (low + high) / 2, span: high - low };
};

/** A flat, north-up view in which all the points fit a box, with one scale in both directions. */
export function fitToBox(points: Point[], width: number, height: number) {
  const lat = extent(points.map((point) => point.lat));
  const lng = extent(points.map((point) => point.lng));
  const centre = { lat: lat.middle, lng: lng.middle };
  const eastM = metresPerDegreeEast(centre.lat);
  const metresPerPx = Math.max(
    MIN_METRES_PER_PX,
    (lng.span * eastM) / (width - 2 * MARGIN_PX.x),
    (lat.span * METRES_PER_DEGREE) / (height - 2 * MARGIN_PX.y),
  );
  const power = 10 ** Math.floor(Math.log10(MAX_GRID_PX * metresPerPx));
  const gridM = power * ([5, 2].find((step) => step * power <= MAX_GRID_PX * metresPerPx) ?? 1);
  const toScreen = (point: Point) => ({
    x: width / 2 + ((point.lng - centre.lng) * eastM) / metresPerPx,
    y: height / 2 - ((point.lat - centre.lat) * METRES_PER_DEGREE) / metresPerPx,
  });
  return {
    width,
    height,
    gridM,
    gridPx: gridM / metresPerPx,
    toScreen,
    /** Whether a point is clear of the margins. */
    holds(point: Point) {
      const { x, y } = toScreen(point);
      return Math.min(x, width - x) >= MARGIN_PX.x && Math.min(y, height - y) >= MARGIN_PX.y;
    },
    toPoint: ({ x, y }: { x: number; y: number }) =>
      shifted(centre, (height / 2 - y) * metresPerPx, (x - width / 2) * metresPerPx),
  };
}

export type Projection = ReturnType<typeof fitToBox>;
