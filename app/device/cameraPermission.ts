import { Camera } from "expo-camera";

export const hasCameraPermission = async (): Promise<boolean> =>
  (await Camera.getCameraPermissionsAsync()).granted;

export const askForCamera = async (): Promise<boolean> =>
  (await Camera.requestCameraPermissionsAsync()).granted;
