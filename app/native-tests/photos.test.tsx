import { act, render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { useCameraPermission } from "device/camera";
import { pickIdPhoto, recoverIdPhoto } from "device/photos";
import Viewfinder from "device/Viewfinder";
import { createRef } from "react";
import sharp from "sharp";
import {
  cachedFiles,
  camera,
  inMemory,
  picker,
  pickerResult,
  sensorPicture,
} from "./phone/pictures";
import { isAndroid, permission, setAndroidVersion, setAppState } from "./phone/system";
import { onAndroid } from "./platforms";

beforeEach(() => {
  camera.permission = permission();
  Object.assign(picker, { chosen: null, pending: null, opened: [] });
  setAndroidVersion(34);
});

// Whatever happens, no picture is left in the cache or in memory.
afterEach(() => expect([...cachedFiles(), ...inMemory]).toEqual([]));

async function openViewfinder() {
  const ref = createRef();
  const onReady = jest.fn();
  render(<Viewfinder ref={ref} torch onReady={onReady} onError={jest.fn()} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
  return ref.current;
}

test("a shot becomes an upright JPEG of 1280 px with no metadata", async () => {
  const viewfinder = await openViewfinder();
  expect(screen.getByTestId("camera").props.enableTorch).toBe(true);
  const { format, width, height, exif } = await sharp(
    await (await viewfinder.capture()).toJpeg(),
  ).metadata();
  expect([format, width, height, exif]).toEqual(["jpeg", isAndroid ? 960 : 720, 1280, undefined]);
});

test("the next shot can be taken before the last is compressed, also after the camera closes", async () => {
  const viewfinder = await openViewfinder();
  const shots = [await viewfinder.capture(), await viewfinder.capture()];
  screen.unmount();
  await expect(viewfinder.capture()).rejects.toThrow("closed");
  expect(await Promise.all(shots.map((shot) => shot.toJpeg()))).toEqual([
    expect.any(Uint8Array),
    expect.any(Uint8Array),
  ]);
});

test("the camera is asked for once, and a change in the settings is seen on return", async () => {
  camera.permission.answer = "denied";
  const { result } = renderHook(useCameraPermission);
  expect(result.current.permission).toBe("checking");
  await waitFor(() => expect(result.current.permission).toBe("denied"));
  camera.permission.status = "granted";
  await act(async () => setAppState("active"));
  await waitFor(() => expect(result.current.permission).toBe("granted"));
  expect(camera.permission.prompts).toBe(1);
});

describe("the ID photo", () => {
  test("comes from the library with no permission, and is never enlarged", async () => {
    picker.chosen = await sensorPicture(400, 300);
    const photo = await sharp(await pickIdPhoto("library")).metadata();
    expect([photo.width, photo.height, camera.permission.prompts]).toEqual([300, 400, 0]);
  });

  test("is null when the picker is dismissed", async () => {
    expect(await pickIdPhoto("camera")).toBeNull();
    expect(picker.opened).toEqual(["camera"]);
  });

  test("is refused when the file is no image", async () => {
    picker.chosen = Buffer.from("not an image");
    await expect(pickIdPhoto("library")).rejects.toBeDefined();
  });

  test("is refused when the camera is denied", async () => {
    camera.permission.answer = "denied";
    await expect(pickIdPhoto("camera")).rejects.toMatchObject({ code: "camera_denied" });
    expect(picker.opened).toEqual([]);
  });

  test("has nothing to recover after an ordinary start", async () => {
    expect(await recoverIdPhoto()).toBeNull();
  });

  onAndroid("is recovered after the app was killed behind the picker", async () => {
    picker.pending = pickerResult(await sensorPicture(4000, 3000));
    expect(await sharp(await recoverIdPhoto()).metadata()).toMatchObject({ height: 1280 });
  });

  onAndroid("comes from the library on Android 9, whose camera needs storage", async () => {
    setAndroidVersion(28);
    await pickIdPhoto("camera");
    expect(picker.opened).toEqual(["library"]);
  });
});
