import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { vibrate } from "device/haptics";
import { dial, openExternalMaps, openSettings } from "device/links";
import { onNetworkChange } from "device/network";
import TileMap, { hasTileMap } from "device/TileMap";
import { showToast } from "device/toast";
import Toggle from "device/Toggle";
import { DeviceEventEmitter, Linking } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import { ExpoHaptics, isAndroid, toasts } from "./phone/system";

const CAR = { lat: 12.97, lng: 77.59 };

beforeEach(() => jest.clearAllMocks());

test("the switch has a name, and stays off until its owner turns it on", () => {
  const onChange = jest.fn();
  const colors = { on: "green", off: "grey", thumb: "white" };
  render(<Toggle value={false} onChange={onChange} label="On duty" colors={colors} />);
  fireEvent.press(screen.getByRole("switch", { name: "On duty" }));
  expect(onChange.mock.calls).toEqual([[true]]);
  expect(screen.getByRole("switch")).not.toBeChecked();
});

describe("the map", () => {
  const pins = [{ point: CAR, label: "KA01AB1234", color: "green" }];
  const show = (props) => {
    render(<TileMap pins={pins} lineColor="green" onLoaded={jest.fn()} {...props} />);
    // The map draws what is on it only once the native view is ready.
    fireEvent(screen.root, "mapReady");
    return screen.UNSAFE_getByType(MapView).props;
  };

  test("is not offered by a build with no key", () => expect(hasTileMap).toBe(false));

  test("fits the pin and the position, joined by a dashed line", () => {
    const position = { lat: 12.93, lng: 77.61 };
    const { provider, initialRegion } = show({ position, line: [position, CAR] });
    expect(provider).toBe("google");
    expect(initialRegion).toEqual({
      latitude: expect.closeTo(12.95),
      longitude: expect.closeTo(77.6),
      latitudeDelta: expect.closeTo(0.06),
      longitudeDelta: expect.closeTo(0.03),
    });
    expect(screen.UNSAFE_getByType(Marker).props.title).toBe("KA01AB1234");
    expect(screen.UNSAFE_getByType(Polyline).props.lineDashPattern).toHaveLength(2);
  });

  test("never puts a child in before another, which Android could then not remove", () => {
    show();
    const pin = screen.UNSAFE_getByType(Marker).instance;
    const line = [{ lat: 12.93, lng: 77.61 }, CAR];
    screen.rerender(<TileMap pins={pins} line={line} lineColor="green" onLoaded={jest.fn()} />);
    expect(screen.UNSAFE_getByType(Marker).instance).not.toBe(pin);
  });

  test("picks the point under a tap, unless the tap was on a pin", () => {
    const onPick = jest.fn();
    const { onPress } = show({ onPick });
    const coordinate = { latitude: 13, longitude: 77 };
    onPress({ nativeEvent: { coordinate, action: "marker-press" } });
    onPress({ nativeEvent: { coordinate } });
    expect(onPick.mock.calls).toEqual([[{ lat: 13, lng: 77 }]]);
  });
});

test("a call and external maps go to the system, with nothing but the number or the place", async () => {
  await dial("+919000000001");
  await openExternalMaps(CAR);
  expect(Linking.openURL.mock.calls).toEqual([
    ["tel:+919000000001"],
    ["https://www.google.com/maps/dir/?api=1&destination=12.97,77.59"],
  ]);
});

test("settings open at the location switch where the system allows it", async () => {
  await openSettings("denied");
  await openSettings("switched_off");
  expect(Linking.openSettings).toHaveBeenCalledTimes(isAndroid ? 1 : 2);
  expect(Linking.sendIntent).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test("a network change is heard without contacting any host", async () => {
  const fetch = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("No host is allowed"));
  const listener = jest.fn();
  const stop = onNetworkChange(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
  listener.mockClear();
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", { type: "wifi", isConnected: true });
  expect(listener).toHaveBeenCalled();
  expect(fetch).not.toHaveBeenCalled();
  stop();
});

test("a toast and haptics reach the system", () => {
  showToast("Already taken");
  vibrate("tap");
  vibrate("warning");
  expect(toasts).toEqual(["Already taken"]);
  expect(ExpoHaptics.impactAsync).toHaveBeenCalledWith("medium");
  expect(ExpoHaptics.notificationAsync).toHaveBeenCalledWith("warning");
});
