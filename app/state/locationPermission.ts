import IconLocation from "@material-symbols/svg-400/rounded/location_on.svg";
import { PING_INTERVAL_MS } from "core/duty";
import { SECOND_MS } from "core/time";
import { reportCrash } from "device/crashReports";
import { askForLocation, locationPermission, type LocationPermission } from "device/location";
import { askToNotify } from "device/notifications";
import { i18n } from "i18n";
import { create } from "zustand";
import { ask } from "./prompt";

interface State {
  permission: LocationPermission;
  /** False until the system has answered once. */
  checked: boolean;
  /** Set once the partner has tried something that needs location. */
  wanted: boolean;
}

export const useLocationPermission = create<State>(() => ({
  permission: "undetermined",
  checked: false,
  wanted: false,
}));

/** If the system does not answer, the last answer stands. */
export async function recheckLocationPermission(): Promise<LocationPermission> {
  await locationPermission().then(
    (permission) => useLocationPermission.setState({ permission, checked: true }),
    reportCrash,
  );
  return useLocationPermission.getState().permission;
}

/** It has no "Not now": Apple wants the refusal to be made in the system's prompt. */
const explain = () =>
  ask({
    icon: IconLocation,
    title: i18n.t("location.explainTitle"),
    lines: [
      i18n.t("location.explainWhat", { seconds: PING_INTERVAL_MS / SECOND_MS }),
      i18n.t("location.explainWhy"),
    ],
    main: i18n.t("common.continue"),
  });

/** Resolves to whether location can be used. The system's prompt comes only after our own words. */
export async function ensureLocation(): Promise<boolean> {
  let permission = await recheckLocationPermission();
  if (permission === "undetermined" && !(await explain())) return false;
  if (permission !== "granted") permission = await askForLocation();
  useLocationPermission.setState({ permission, checked: true, wanted: true });
  if (permission === "granted") await askToNotify().catch(reportCrash);
  return permission === "granted";
}
