import IconTaken from "@material-symbols/svg-400/rounded/block.svg";
import IconReported from "@material-symbols/svg-400/rounded/flag.svg";
import IconReview from "@material-symbols/svg-400/rounded/hourglass_top.svg";
import IconUnsent from "@material-symbols/svg-400/rounded/schedule.svg";
import Chip from "components/Chip";
import StatusChip from "components/StatusChip";
import { isUnfinished } from "core/job/progress";
import type { JobView } from "outbox/types";
import { useTranslation } from "react-i18next";
import { isDoneUnsent } from "utils/sendState";
import SendMark from "./SendMark";

/** A job's status, and whatever else the partner must know of it at a glance. */
export default function JobChips({ view }: { view: JobView }) {
  const { t } = useTranslation();
  const { job, stuck } = view;
  const takenAway = job.endedReason === "reassigned" || job.endedReason === "suspended";
  return (
    <>
      {takenAway ? (
        <Chip icon={IconTaken} tone="bad" label={t("job.takenAway")} />
      ) : job.status === "completed" && isDoneUnsent(view) ? (
        <Chip icon={IconUnsent} tone="warn" label={t("pay.waiting")} />
      ) : (
        <StatusChip status={job.status} />
      )}
      {job.pay === "under_review" && <Chip icon={IconReview} tone="warn" label={t("pay.review")} />}
      {job.cannotDoAt && isUnfinished(job) && (
        <Chip icon={IconReported} tone="bad" label={t("job.reported")} />
      )}
      {stuck && <SendMark state="retry" />}
    </>
  );
}
