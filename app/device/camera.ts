import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { askForCamera, hasCameraPermission } from "./cameraPermission";

export type CameraAccess = "checking" | "granted" | "denied";

const toAccess = (answer: Promise<boolean>): Promise<CameraAccess> =>
  answer.then(
    (granted) => (granted ? "granted" : "denied"),
    () => "denied",
  );

const checkOrAsk = async () => (await hasCameraPermission()) || askForCamera();

/** Once it has been allowed, the camera opens without waiting to be told so again. */
let wasGranted = false;

/** Asks by itself on opening, and looks again whenever the app returns from the settings. */
export function useCameraAccess(): { access: CameraAccess; ask(): void } {
  const [access, setAccess] = useState<CameraAccess>(() => (wasGranted ? "granted" : "checking"));

  useEffect(() => {
    wasGranted = access === "granted";
  }, [access]);

  useEffect(() => {
    const asked = toAccess(checkOrAsk()).then(setAccess);
    const returns = AppState.addEventListener("change", (state) => {
      if (state === "active")
        void asked.then(() => toAccess(hasCameraPermission())).then(setAccess);
    });
    return () => returns.remove();
  }, []);

  return { access, ask: () => void toAccess(askForCamera()).then(setAccess) };
}
