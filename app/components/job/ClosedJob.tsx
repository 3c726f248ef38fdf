import IconEnded from "@material-symbols/svg-400/rounded/block.svg";
import IconDone from "@material-symbols/svg-400/rounded/check.svg";
import Button from "components/Button";
import { IconDisc } from "components/Icon";
import { BelowTheFold } from "components/Layout";
import Plate from "components/Plate";
import Screen from "components/Screen";
import Text from "components/Text";
import { useNav } from "hooks/useNav";
import type { JobView } from "outbox/types";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import PayCard from "./PayCard";
import { JobPhotos, JobSteps } from "./ProofList";
import ReportButton from "./ReportButton";
import StuckCard from "./StuckCard";

/** The closing screen of a job that was completed, cancelled or taken away. */
export default function ClosedJob({ view }: { view: JobView }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const { job } = view;
  const { endedReason, cancelReason } = job;
  const toToday = () => navigation.popTo("Home", { screen: "Today" });
  return (
    <Screen
      action={<ReportButton job={job} />}
      footer={<Button label={t("job.backToToday")} onPress={toToday} />}
    >
      <View style={styles.top}>
        <IconDisc
          of={endedReason ? IconEnded : IconDone}
          tone={endedReason ? "bad" : "good"}
          size={64}
        />
        <Text kind="title" role="heading" aria-level={1}>
          {t(endedReason ? `ended.${endedReason}` : "job.done")}
        </Text>
      </View>
      <Plate plate={job.plate} />
      {endedReason && cancelReason && <Text>{t("ended.reason", { reason: cancelReason })}</Text>}
      {endedReason && job.photos.length > 0 && <Text kind="strong">{t("ended.photosKept")}</Text>}
      <StuckCard view={view} />
      <PayCard view={view} />
      <BelowTheFold>
        <JobPhotos view={view} />
        <JobSteps view={view} />
      </BelowTheFold>
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { flexDirection: "row", alignItems: "center", gap: 12 } });
