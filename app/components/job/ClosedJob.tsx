import IconEnded from "@material-symbols/svg-400/rounded/block.svg";
import IconDone from "@material-symbols/svg-400/rounded/check.svg";
import IconProof from "@material-symbols/svg-400/rounded/photo_library.svg";
import { IconDisc } from "components/Icon";
import Plate from "components/Plate";
import Row from "components/Row";
import Text from "components/Text";
import { announce } from "device/announce";
import { useNextJob } from "hooks/today/useNextJob";
import type { JobView } from "outbox/types";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { reasonWords } from "utils/flagWords";
import GateCard from "./GateCard";
import JobFrame from "./JobFrame";
import JobPhotos from "./JobPhotos";
import JobSteps from "./JobSteps";
import MoveOn from "./MoveOn";
import PayCard from "./PayCard";
import StuckCard from "./StuckCard";

/** The closing screen of a job that was completed, cancelled or taken away. */
export default function ClosedJob({ view }: { view: JobView }) {
  const { t } = useTranslation();
  const { job } = view;
  // Work that arrived after the job was taken away, and was paid, is a job done like any other.
  const endedReason = job.lateCompletedAt && job.pay === "credited" ? null : job.endedReason;
  const next = useNextJob();
  // In the middle of a round, the partner is on the way to the next car.
  const [folded, setFolded] = useState(
    job.status === "completed" && next?.placeKey === job.placeKey,
  );
  const reason = endedReason && reasonWords(job.cancelPreset, job.cancelReason);
  const title = t(endedReason ? `ended.${endedReason}` : "job.done");
  // A job can be taken away while its page is open.
  useEffect(() => {
    if (endedReason) announce(title);
  }, [endedReason, title]);
  return (
    <JobFrame job={job} footer={<MoveOn from={job} next={next} />}>
      <View style={styles.top}>
        <IconDisc
          of={endedReason ? IconEnded : IconDone}
          tone={endedReason ? "bad" : "good"}
          size={64}
        />
        <Text kind="title" role="heading" aria-level={1}>
          {title}
        </Text>
      </View>
      <Plate plate={job.plate} />
      {endedReason === "already_done" && <Text>{t("ended.alreadyDoneText")}</Text>}
      {reason ? <Text>{t("ended.reason", { reason })}</Text> : null}
      {endedReason && job.photos.length > 0 && <Text kind="strong">{t("ended.photosKept")}</Text>}
      <StuckCard view={view} />
      <GateCard />
      <PayCard view={view} />
      {folded ? (
        <Row
          icon={IconProof}
          tone="plain"
          title={t("job.proof")}
          onPress={() => setFolded(false)}
        />
      ) : (
        <>
          <JobPhotos view={view} />
          <JobSteps view={view} />
        </>
      )}
    </JobFrame>
  );
}

const styles = StyleSheet.create({ top: { flexDirection: "row", alignItems: "center", gap: 12 } });
