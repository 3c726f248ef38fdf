import { randomBytes } from "node:crypto";
import { Component } from "react";
import { View } from "react-native";
import sharp from "sharp";
import { DROPPED, native, withNativeCalls } from "./process";
import { isAndroid, permission } from "./system";

const IOS_SIZES = ["3840x2160", "1920x1080", "1280x720", "640x480", "352x288"];

const fileSystem = () => jest.requireActual("expo-file-system");
let made = 0;

/** Writes to the cache, as the camera and the picker do. */
function cacheFile(bytes) {
  const { File, Paths } = fileSystem();
  const file = new File(Paths.cache, `picture-${(made += 1)}.jpg`);
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export const cachedFiles = () => fileSystem().Paths.cache.list();

/** Sharp, bright, and never the same twice. */
const scene = (width, height) =>
  sharp(randomBytes(32 * 24), { raw: { width: 32, height: 24, channels: 1 } }).resize(
    width,
    height,
    {
      kernel: "nearest",
    },
  );

/** As a sensor writes it with the phone held upright: on its side, with EXIF data to say so. */
export const sensorPicture = (width, height) =>
  scene(width, height)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Make: "Sample" } })
    .jpeg()
    .toBuffer();

/** `drops` says whether a shot is never answered, as when the camera closes during it. */
export const camera = { permission: permission(), drops: () => false, scale: 1 };

export const ExpoCamera = {
  getCameraPermissionsAsync: () => camera.permission.get(),
  requestCameraPermissionsAsync: () => camera.permission.request(),
};

export class CameraView extends Component {
  componentDidMount() {
    if (!isAndroid && !IOS_SIZES.includes(this.props.pictureSize)) throw new Error("No such size");
    void Promise.resolve().then(this.props.onCameraReady);
  }
  takePicture = native(async () => {
    if (camera.drops()) return DROPPED;
    const [width, height] = this.props.pictureSize.split("x").map((px) => px * camera.scale);
    return { uri: cacheFile(await sensorPicture(width, height)), width, height };
  });
  render() {
    return <View testID="camera" enableTorch={this.props.enableTorch} />;
  }
}

/** `chosen` is the bytes that the user will pick, or null to dismiss. */
export const picker = { chosen: null, pending: null, opened: [] };

export const pickerResult = (bytes) =>
  bytes
    ? { canceled: false, assets: [{ uri: cacheFile(bytes) }] }
    : { canceled: true, assets: null };

const launch = (source) => async () => {
  picker.opened.push(source);
  return pickerResult(picker.chosen);
};

export const ExponentImagePicker = {
  requestCameraPermissionsAsync: () => camera.permission.request(),
  launchCameraAsync: launch("camera"),
  launchImageLibraryAsync: launch("library"),
  ...(isAndroid && { getPendingResultAsync: async () => picker.pending }),
};

/** Decoded pictures that have not been released. */
export const inMemory = new Set();

function held(members) {
  const object = { ...withNativeCalls(members), release: () => inMemory.delete(object) };
  inMemory.add(object);
  return object;
}

export const ExpoImageManipulator = {
  manipulate(uri) {
    let size;
    const context = held({
      resize(wanted) {
        size = wanted;
        return context;
      },
      async renderAsync() {
        const bytes = await new (fileSystem().File)(uri).bytes();
        const image = sharp(bytes).rotate();
        if (size) image.resize(size.width, size.height, { fit: "fill" });
        const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
        return held({
          width: info.width,
          height: info.height,
          async saveAsync({ format, compress }) {
            const saved = sharp(data, { raw: info }).toFormat(format, { quality: compress * 100 });
            return { uri: cacheFile(await saved.toBuffer()) };
          },
        });
      },
    });
    return context;
  },
};
