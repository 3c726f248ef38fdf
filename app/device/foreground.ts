import { AppState, Platform } from "react-native";

export const isInFront = (): boolean => AppState.currentState === "active";

export function onFrontChange(listener: (inFront: boolean) => void): void {
  AppState.addEventListener("change", (state) => listener(state === "active"));
}

/** Android's shade, where location is switched, takes only the focus: the app stays in front. */
export function onFocus(listener: () => void): void {
  if (Platform.OS === "android") AppState.addEventListener("focus", listener);
}
