import IconLocationOff from "@material-symbols/svg-400/rounded/location_off.svg";
import Banner from "components/Banner";
import Button from "components/Button";
import { canOpenSettings, openSettings } from "device/links";
import { useOutbox } from "hooks/useOutbox";
import { useTranslation } from "react-i18next";
import { ensureLocation, useLocationPermission } from "state/locationPermission";

/** Shown when location is needed and cannot be had, with the way to put that right. */
export default function LocationCard() {
  const { t } = useTranslation();
  const { permission, wanted } = useLocationPermission();
  const tracking = useOutbox((state) => state.tracking !== null);
  if (permission === "granted" || !(wanted || tracking)) return null;
  // A permission given "only this time" lapses, and can simply be asked for again.
  const cause = permission === "undetermined" ? "denied" : permission;
  const viaSettings = canOpenSettings && permission !== "undetermined";
  return (
    <Banner
      alert
      icon={IconLocationOff}
      title={t(`location.${cause}`)}
      lines={[t(canOpenSettings ? `location.${cause}Text` : "location.allowInBrowser")]}
    >
      <Button
        small
        kind="outline"
        label={t(viaSettings ? "common.openSettings" : "location.allow")}
        onPress={() => (viaSettings ? openSettings(permission) : ensureLocation())}
      />
    </Banner>
  );
}
