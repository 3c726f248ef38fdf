import IconOff from "@material-symbols/svg-400/rounded/location_off.svg";
import IconOn from "@material-symbols/svg-400/rounded/share_location.svg";
import Banner from "components/Banner";
import { useOutbox } from "hooks/useOutbox";
import { useTranslation } from "react-i18next";
import { useLocationSharing } from "state/locationSharing";
import { formatInstant } from "utils/format";

/** Whether location is being shared at this moment, and why. */
export default function SharingCard({ lastLocAt }: { lastLocAt: string | null }) {
  const { t } = useTranslation();
  const running = useLocationSharing((sharing) => sharing.running);
  const reason = useOutbox((state) => state.tracking);
  const lastPingAt = useOutbox((state) => state.lastPingAt) ?? lastLocAt;
  const sharing = running && reason !== null;
  return (
    <Banner
      icon={sharing ? IconOn : IconOff}
      tone={sharing ? "good" : "plain"}
      title={t(sharing ? "sharing.on" : "sharing.off")}
      lines={[
        t(sharing ? `sharing.${reason}` : reason ? "sharing.noAccess" : "sharing.idle"),
        lastPingAt ? t("sharing.last", { when: formatInstant(lastPingAt) }) : t("sharing.never"),
      ]}
    />
  );
}
