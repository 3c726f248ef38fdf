import Button from "components/Button";
import { showToast } from "device/toast";
import { useMoveOn } from "hooks/job/useMoveOn";
import { useAction } from "hooks/useAction";
import type { JobView } from "outbox/types";
import { useTranslation } from "react-i18next";
import { recordStep } from "state/record";
import { shotsSaved } from "state/shots";
import JobCamera from "./JobCamera";

/** Reports a missing car, with a photo of its bay if one is taken, and goes on to the next. */
export default function EmptyBayCamera({ view }: { view: JobView }) {
  const { t } = useTranslation();
  const moveOn = useMoveOn();
  const { assignmentId } = view.job;
  const report = useAction(async () => {
    await shotsSaved(assignmentId);
    const step = { type: "report", preset: "car_missing", cannotDo: true } as const;
    if (!(await recordStep(assignmentId, step))) return;
    showToast(t("report.sent"));
    moveOn();
  });
  const footer = (
    <Button
      label={t("report.carMissing")}
      busy={report.isPending}
      onPress={() => report.mutate()}
    />
  );
  return <JobCamera view={view} phase="report" busy={report.isPending} footer={footer} />;
}
