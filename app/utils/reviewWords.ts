import type { FlaggedJob, JudgedJob, OtherJob } from "core/api/flag";
import { workRateOf } from "core/job/doubts";
import { openFlags } from "core/job/progress";
import { alsoPaid } from "core/job/review";
import { formatRupees } from "core/money";
import { i18n } from "i18n";
import { minutesAndSeconds } from "./flagWords";
import { joined } from "./joined";
import { nameOf } from "./staffWords";

function otherWords({ partnerName, stage, ended, payPaise }: OtherJob): string {
  const values = { name: nameOf(partnerName), amount: formatRupees(payPaise) };
  const key = stage === "paid" && ended ? "paidEarlier" : stage;
  return i18n.t(`staff:standing.other.${key}`, values);
}

/** Who else has been paid for the car, or will be. */
export const alsoPaidWords = (job: JudgedJob): string[] => alsoPaid(job.standing).map(otherWords);

/** What paying this job means for its booking, and for whoever else has had it. */
export function standingWords(job: JudgedJob): string[] {
  const { bookingStatus, closedByLateWork, wouldClose, others } = job.standing;
  const lines = alsoPaidWords(job);
  const next = others.find(({ stage }) => stage === "accepted");
  if (closedByLateWork) lines.push(i18n.t("staff:standing.closed"));
  else if (wouldClose && next) {
    lines.push(i18n.t("staff:standing.wouldTakeBack", { name: nameOf(next.partnerName) }));
  } else if (wouldClose) lines.push(i18n.t("staff:standing.wouldClose"));
  else if (next) lines.push(otherWords(next));
  else if (bookingStatus === "open" || bookingStatus === "cancelled") {
    lines.push(i18n.t(`staff:standing.${bookingStatus}`));
  }
  return lines;
}

/** For jobs with only routine flags, such as "No GPS: 15 · 12 min 4 s a car". */
export function visitWords(jobs: FlaggedJob[]): string {
  const counted = (["no_fix", "poor_accuracy", "short"] as const).map((reason) => {
    const number = jobs.filter((job) =>
      openFlags(job).some((flag) => flag.reason === reason),
    ).length;
    return number > 0 && i18n.t(`staff:visit.reason.${reason}`, { number });
  });
  const rate = workRateOf(jobs);
  const time = rate && minutesAndSeconds(rate.secondsPerCar);
  return joined(...counted, time && i18n.t("staff:visit.perCar", { time }));
}
