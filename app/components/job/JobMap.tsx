import Button from "components/Button";
import MapCard from "components/MapCard";
import type { Job } from "core/api/job";
import { pinOf } from "core/job/progress";
import { openExternalMaps } from "device/links";
import { useTranslation } from "react-i18next";
import { recentFix, usePosition } from "state/position";
import { usePalette } from "utils/theme";

export default function JobMap({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { action } = usePalette();
  const position = usePosition(recentFix);
  const point = pinOf(job);
  if (!point) return null;
  return (
    <>
      <MapCard
        still
        height={150}
        label={t("navigate.map")}
        pins={[{ point, label: "", color: action }]}
        position={position}
      />
      <Button
        small
        kind="bare"
        label={t("navigate.external")}
        onPress={() => openExternalMaps(point)}
      />
    </>
  );
}
