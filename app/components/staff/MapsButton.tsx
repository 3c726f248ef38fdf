import IconOpen from "@material-symbols/svg-400/rounded/open_in_new.svg";
import Button from "components/Button";
import type { Point } from "core/geo";
import { openExternalMaps } from "device/links";
import { useTranslation } from "react-i18next";

export default function MapsButton({ point }: { point: Point }) {
  const { t } = useTranslation("staff");
  const open = () => openExternalMaps(point);
  return (
    <Button small kind="outline" icon={IconOpen} label={t("shared.openMaps")} onPress={open} />
  );
}
