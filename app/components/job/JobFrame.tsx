import Button from "components/Button";
import UrgentBanner from "components/inbox/UrgentBanner";
import Screen, { type ScreenFrame } from "components/Screen";
import type { Job } from "core/api/job";
import { useNav } from "hooks/useNav";
import { useTranslation } from "react-i18next";

/** The frame of a job's page. Cancel and Report are as far from the main button as it allows. */
export default function JobFrame({ job, ...frame }: ScreenFrame & { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNav();
  const { assignmentId, status } = job;
  const report = (
    <Button
      small
      kind="bare"
      label={t(status === "accepted" ? "report.cancelOrReport" : "report.title")}
      onPress={() => navigation.navigate("Report", { assignmentId })}
      style={{ paddingHorizontal: 4 }}
    />
  );
  return <Screen noKeyboard action={report} news={<UrgentBanner />} {...frame} />;
}
