import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { vibrate } from "device/haptics";
import { dial, openExternalMaps, openSettings } from "device/links";
import { onNetworkChange } from "device/network";
import { showToast } from "device/toast";
import Toggle from "device/Toggle";
import { DeviceEventEmitter, Linking } from "react-native";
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
