import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { askForCamera, hasCameraPermission } from "./cameraPermission";
import { withDeadline } from "./deadline";

export type CameraPermission = "checking" | "granted" | "denied";

const toPermission = (answer: Promise<boolean>): Promise<CameraPermission> =>
  answer.then(
    (granted) => (granted ? "granted" : "denied"),
    () => "denied",
  );

const check = () => withDeadline(hasCameraPermission());

const checkOrAsk = async () => (await check()) || askForCamera();

/** Once it has been allowed, the camera opens without waiting to be told so again. */
let wasGranted = false;

/** Asks by itself on opening, and looks again whenever the app returns from the settings. */
export function useCameraPermission(): { permission: CameraPermission; ask(): void } {
  const [permission, setPermission] = useState<CameraPermission>(() =>
    wasGranted ? "granted" : "checking",
  );

  useEffect(() => {
    wasGranted = permission === "granted";
  }, [permission]);

  useEffect(() => {
    const asked = toPermission(checkOrAsk()).then(setPermission);
    const returns = AppState.addEventListener("change", (state) => {
      if (state === "active") void asked.then(() => toPermission(check())).then(setPermission);
    });
    return () => returns.remove();
  }, []);

  return { permission, ask: () => void toPermission(askForCamera()).then(setPermission) };
}
