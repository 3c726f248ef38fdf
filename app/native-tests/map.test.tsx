import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { shifted } from "core/geo";
import TileMap, { hasTileMap } from "device/TileMap";
import MapView, { Marker, Polyline } from "react-native-maps";
import { HEAD_RADIUS } from "utils/pinHeads";

const CAR = { lat: 12.97, lng: 77.59 };
const PINS = [{ point: CAR, label: "1", color: "green" }];
const BOX = { width: 328, height: 250 };

const map = (props) => <TileMap pins={PINS} lineColor="green" onLoaded={jest.fn()} {...props} />;

function show(props) {
  render(map(props));
  fireEvent(screen.root, "layout", { nativeEvent: { layout: BOX } });
  // The map draws what is on it only once the native view is ready.
  fireEvent(
    screen.UNSAFE_getByType(MapView).findAll(({ type }) => typeof type === "string")[0],
    "mapReady",
  );
  return screen.UNSAFE_getByType(MapView).props;
}

test("the map is not offered by a build with no key", () => expect(hasTileMap).toBe(false));

test("the map fits the pin and the position, joined by a dashed line", () => {
  const position = { lat: 12.93, lng: 77.61 };
  const { provider, initialRegion } = show({ position, line: [position, CAR] });
  expect(provider).toBe("google");
  expect(initialRegion).toEqual({
    latitude: expect.closeTo(12.95),
    longitude: expect.closeTo(77.6),
    latitudeDelta: expect.closeTo(0.06),
    longitudeDelta: expect.closeTo(0.03),
  });
  expect(screen.getByText("1")).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Polyline)[0].props.lineDashPattern).toHaveLength(2);
});

test("no pin hides another at any zoom, and each stem ends at its place", () => {
  const points = [CAR, CAR, shifted(CAR, 40, 10), shifted(CAR, -15, 60), shifted(CAR, 90, 0)];
  const pins = points.map((point, n) => ({ point, label: `${n + 1}`, color: "green" }));
  const { onRegionChangeComplete } = show({ pins });
  for (const degreesPerPx of [1e-5, 1e-4, 1e-3]) {
    const region = {
      latitude: CAR.lat,
      longitude: CAR.lng,
      latitudeDelta: BOX.height * degreesPerPx,
      longitudeDelta: BOX.width * degreesPerPx,
    };
    act(() => onRegionChangeComplete(region));
    const heads = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.coordinate);
    const gapsPx = heads.flatMap((a, n) =>
      heads
        .slice(n + 1)
        .map((b) => Math.hypot(a.latitude - b.latitude, a.longitude - b.longitude) / degreesPerPx),
    );
    expect(Math.min(...gapsPx)).toBeGreaterThan(2 * HEAD_RADIUS);
    expect(screen.UNSAFE_getAllByType(Polyline).map(({ props }) => props.coordinates)).toEqual(
      points.map(({ lat, lng }, n) => [{ latitude: lat, longitude: lng }, heads[n]]),
    );
  }
});

test("the map never puts a child in before another, which Android could then not remove", () => {
  show();
  const pin = screen.UNSAFE_getByType(Marker).instance;
  screen.rerender(map({ line: [{ lat: 12.93, lng: 77.61 }, CAR] }));
  expect(screen.UNSAFE_getByType(Marker).instance).not.toBe(pin);
});

test("the map picks the point under a tap, unless the tap was on a pin", () => {
  const onPick = jest.fn();
  const { onPress } = show({ onPick });
  const coordinate = { latitude: 13, longitude: 77 };
  onPress({ nativeEvent: { coordinate, action: "marker-press" } });
  onPress({ nativeEvent: { coordinate } });
  expect(onPick.mock.calls).toEqual([[{ lat: 13, lng: 77 }]]);
});
