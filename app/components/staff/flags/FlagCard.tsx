import Button from "components/Button";
import { Card, Line } from "components/Layout";
import ReadState from "components/ReadState";
import StatusChip from "components/StatusChip";
import Text from "components/Text";
import type { FlaggedJob } from "core/api/flag";
import { formatRupees } from "core/money";
import { formatPlate } from "core/plate";
import { useAssignment } from "hooks/staff/flags/useAssignment";
import { useNav } from "hooks/useNav";
import { useWide } from "hooks/useWide";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatSlot } from "utils/format";
import { joined } from "utils/joined";
import DayPhotos from "./DayPhotos";
import FlagWords from "./FlagWords";
import LocationPoints from "./LocationPoints";
import VerdictButtons from "./VerdictButtons";

function Points({ job }: { job: FlaggedJob }) {
  const { read, booking, job: proof } = useAssignment(job);
  return booking && proof ? (
    <LocationPoints job={proof} pin={booking} />
  ) : (
    <ReadState read={read} />
  );
}

/** One flagged job that gets a decision of its own. */
export default function FlagCard({ job }: { job: FlaggedJob }) {
  const { t } = useTranslation("staff");
  const navigation = useNav();
  const wide = useWide();
  const [showsPoints, setShowsPoints] = useState(false);
  const links = (
    <Line spread>
      <Button
        small
        kind="bare"
        label={t(showsPoints ? "points.hide" : "points.title")}
        onPress={() => setShowsPoints(!showsPoints)}
      />
      <Button
        small
        kind="bare"
        label={t("shared.openJob")}
        onPress={() => navigation.navigate("Booking", { bookingId: job.bookingId })}
      />
    </Line>
  );
  const photos =
    job.photos.length > 0 ? (
      <DayPhotos photos={job.photos} />
    ) : (
      <Text quiet>{t("job.noPhotos")}</Text>
    );
  return (
    <Card role="article" aria-label={formatPlate(job.plate)} style={wide && styles.sideBySide}>
      {wide && <View style={styles.photos}>{photos}</View>}
      <View style={[styles.words, wide && styles.rest]}>
        <Line spread>
          <Text kind="heading">{formatPlate(job.plate)}</Text>
          <Text kind="strong">{formatRupees(job.payoutAmountPaise)}</Text>
        </Line>
        <Line spread>
          <Text>{joined(job.bay, formatSlot(job))}</Text>
          {!job.lateCompletedAt && <StatusChip status={job.status} />}
        </Line>
        <FlagWords job={job} date={job.date} />
        {!wide && photos}
        {links}
        {showsPoints && <Points job={job} />}
        <VerdictButtons job={job} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: "row", gap: 24 },
  photos: { width: 400 },
  words: { gap: 8 },
  rest: { flex: 1 },
});
