import IconLate from "@material-symbols/svg-400/rounded/alarm.svg";
import IconTaken from "@material-symbols/svg-400/rounded/block.svg";
import IconRetry from "@material-symbols/svg-400/rounded/error.svg";
import IconReported from "@material-symbols/svg-400/rounded/flag.svg";
import IconReview from "@material-symbols/svg-400/rounded/hourglass_top.svg";
import IconGate from "@material-symbols/svg-400/rounded/location_searching.svg";
import IconUnsent from "@material-symbols/svg-400/rounded/schedule.svg";
import type { ChipLook } from "components/Chip";
import { STATUS_LOOKS } from "components/StatusChip";
import { awaitsGps } from "core/job/gps";
import { isUnfinished } from "core/job/progress";
import { i18n } from "i18n";
import type { JobView } from "outbox/types";
import { isDoneUnsent } from "./sendState";

/** `brief` stands for the label where a row has little room. */
type Standing = ChipLook & { label: string; brief?: string };

function statusOf(view: JobView): Standing {
  const { status, endedReason, lateCompletedAt, pay } = view.job;
  const brief = i18n.t("job.doneBrief");
  if (lateCompletedAt && pay === "credited")
    return { ...STATUS_LOOKS.completed, label: i18n.t("status.completed") };
  if (endedReason === "already_done")
    return { icon: IconTaken, tone: "plain", label: i18n.t("job.alreadyDone") };
  if (endedReason === "reassigned" || endedReason === "suspended")
    return { icon: IconTaken, tone: "bad", label: i18n.t("job.takenAway") };
  if (status === "completed" && isDoneUnsent(view))
    return { icon: IconUnsent, tone: "warn", label: i18n.t("pay.waiting"), brief };
  if (status === "completed" && awaitsGps(view.job))
    return { icon: IconGate, tone: "warn", label: i18n.t("pay.awaitingGps"), brief };
  return { ...STATUS_LOOKS[status], label: i18n.t(`status.${status}`) };
}

/** A job's status, then whatever else the partner must know of it, the most pressing last. */
export function standingsOf(view: JobView, late: boolean): Standing[] {
  const { job, stuck } = view;
  const all: (Standing | false | null)[] = [
    statusOf(view),
    late && { icon: IconLate, tone: "bad", label: i18n.t("job.late") },
    job.pay === "under_review" && { icon: IconReview, tone: "warn", label: i18n.t("pay.review") },
    job.cannotDoAt !== null &&
      isUnfinished(job) && { icon: IconReported, tone: "bad", label: i18n.t("job.reported") },
    stuck && { icon: IconRetry, tone: "bad", label: i18n.t("send.retry") },
  ];
  return all.filter((standing) => !!standing);
}

export function briefStanding(view: JobView, late: boolean): Standing {
  const standing = standingsOf(view, late).at(-1)!;
  return { ...standing, label: standing.brief ?? standing.label };
}
