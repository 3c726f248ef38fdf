import Button from "components/Button";
import MapCard from "components/MapCard";
import type { Job } from "core/api/job";
import { pinOf } from "core/job/progress";
import { openExternalMaps } from "device/links";
import { useOutbox } from "hooks/useOutbox";
import { useTranslation } from "react-i18next";
import { recentFix, usePosition } from "state/position";
import { usePalette } from "utils/theme";

/** The way to the place, which the later cars of a round do not need. */
export default function JobMap({ job }: { job: Job }) {
  const { t } = useTranslation();
  const { action } = usePalette();
  const position = usePosition(recentFix);
  const point = pinOf(job);
  const isThere = useOutbox(({ jobs }) =>
    jobs.some(
      ({ job: other }) =>
        other.assignmentId !== job.assignmentId &&
        other.placeKey === job.placeKey &&
        other.date === job.date &&
        other.arrivedAt !== null,
    ),
  );
  if (!point || isThere) return null;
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
