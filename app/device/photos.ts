import * as ImagePicker from "expo-image-picker";
import { Platform } from "react-native";
import { withDeadline } from "./deadline";
import { toJpeg } from "./jpeg";

function pickedJpeg(result: ImagePicker.ImagePickerResult) {
  const picked = result.assets?.[0];
  return picked ? toJpeg(picked) : null;
}

/** Null if dismissed. Rejects if the camera is denied or the file is no readable image. */
export async function pickIdPhoto(source: "camera" | "library"): Promise<Uint8Array | null> {
  // Before Android 10 the library opens the camera only with the storage permission, which the
  // app never asks for. The system's photo picker needs none.
  if (source === "library" || (Platform.OS === "android" && Platform.Version < 29)) {
    return pickedJpeg(await ImagePicker.launchImageLibraryAsync());
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw Object.assign(new Error("The camera is denied"), { code: "camera_denied" });
  return pickedJpeg(await ImagePicker.launchCameraAsync());
}

/** The photo that was being picked when Android killed the app, if there is one. */
export async function recoverIdPhoto(): Promise<Uint8Array | null> {
  const pending = await withDeadline(ImagePicker.getPendingResultAsync());
  return pending && "assets" in pending ? pickedJpeg(pending) : null;
}
