import IconLocation from "@material-symbols/svg-400/rounded/location_on.svg";
import { PING_INTERVAL_MS } from "core/duty";
import { SECOND_MS } from "core/time";
import { askForLocation, locationPermission, type LocationPermission } from "device/location";
import { i18n } from "i18n";
import { create } from "zustand";
import { confirm } from "./confirm";

/** `wanted` is set once the partner has tried something that needs location. */
export const useLocationPermission = create<{ permission: LocationPermission; wanted: boolean }>(
  () => ({
    permission: "undetermined",
    wanted: false,
  }),
);

export async function recheckLocationPermission(): Promise<LocationPermission> {
  const permission = await locationPermission();
  useLocationPermission.setState({ permission });
  return permission;
}

const explain = () =>
  confirm({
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
  useLocationPermission.setState({ permission, wanted: true });
  return permission === "granted";
}
