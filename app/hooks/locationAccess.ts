import IconLocation from "@material-symbols/svg-400/rounded/location_on.svg";
import { PING_INTERVAL_MS } from "core/duty";
import { SECOND_MS } from "core/time";
import { askForLocation, type LocationAccess, locationAccess } from "device/location";
import { i18n } from "i18n";
import { create } from "zustand";
import { confirm } from "./confirm";

/** `wanted` is set once the partner has tried something that needs location. */
export const useLocationAccess = create<{ access: LocationAccess; wanted: boolean }>(() => ({
  access: "undetermined",
  wanted: false,
}));

export async function recheckLocationAccess(): Promise<LocationAccess> {
  const access = await locationAccess();
  useLocationAccess.setState({ access });
  return access;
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
  let access = await recheckLocationAccess();
  if (access === "undetermined" && !(await explain())) return false;
  if (access !== "granted") access = await askForLocation();
  useLocationAccess.setState({ access, wanted: true });
  return access === "granted";
}
