import BeforeAfter from "components/BeforeAfter";
import Button from "components/Button";
import CheckRow from "components/CheckRow";
import { Card, Line } from "components/Layout";
import ReadState from "components/ReadState";
import StatusChip from "components/StatusChip";
import Text from "components/Text";
import type { FlaggedJob } from "core/api/flag";
import { PHASES } from "core/job/events";
import { photosOf } from "core/job/progress";
import { MIN_PHOTOS } from "core/job/thresholds";
import { formatRupees } from "core/money";
import { formatPlate } from "core/plate";
import { useAssignment } from "hooks/staff/flags/useAssignment";
import { useNav } from "hooks/useNav";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { nameOf, whenOf } from "utils/staffWords";
import FlagWords from "./FlagWords";
import LocationPoints from "./LocationPoints";
import VerdictButtons from "./VerdictButtons";

// Any wider, and a card would not fit a desktop window.
const PHOTOS = { maxWidth: 400 };

function Points({ job }: { job: FlaggedJob }) {
  const { read, booking, job: work } = useAssignment(job);
  return booking && work ? <LocationPoints job={work} pin={booking} /> : <ReadState read={read} />;
}

interface Props {
  job: FlaggedJob;
  selected: boolean;
  onSelect(selected: boolean): void;
}

export default function FlagCard({ job, selected, onSelect }: Props) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const [points, setPoints] = useState(false);
  const photos = PHASES.flatMap((phase) => photosOf(job, phase).slice(0, MIN_PHOTOS));
  const more = job.photos.length - photos.length;
  return (
    <Card role="article" aria-label={formatPlate(job.plate)}>
      <CheckRow label={formatPlate(job.plate)} checked={selected} onChange={onSelect} />
      <Line spread>
        <Text kind="strong">{nameOf(job.partnerName)}</Text>
        <Text kind="strong">{formatRupees(job.payoutAmountPaise)}</Text>
      </Line>
      <Line spread>
        <Text>{whenOf(job)}</Text>
        {!job.lateCompletedAt && <StatusChip status={job.status} />}
      </Line>
      <FlagWords job={job} />
      {job.lateCompletedAt && <Text quiet>{t("flags.lateUnchecked")}</Text>}
      {job.lateCompletedAt && job.endedReason !== "staff_cancelled" && (
        <Text quiet>{t("flags.lateStillBooked")}</Text>
      )}
      <View style={PHOTOS}>
        <BeforeAfter photos={photos} />
      </View>
      {job.photos.length === 0 && <Text quiet>{t("job.noPhotos")}</Text>}
      {more > 0 && <Text quiet>{t("flags.morePhotos", { count: more })}</Text>}
      <Line spread>
        <Button
          small
          kind="bare"
          label={t(points ? "points.hide" : "points.title")}
          onPress={() => setPoints(!points)}
        />
        <Button
          small
          kind="bare"
          label={t("shared.openJob")}
          onPress={() => navigation.navigate("Booking", { bookingId: job.bookingId })}
        />
      </Line>
      {points && <Points job={job} />}
      <VerdictButtons job={job} />
    </Card>
  );
}
