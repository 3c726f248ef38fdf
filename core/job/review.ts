import type { JudgedJob, OtherJob, Standing } from "../api/flag";
import type { LocalDate } from "../time";
import { SECOND_MS } from "../time";
import { doubtsOf } from "./doubts";
import type { Flag } from "./flags";
import { holdsOf } from "./holds";
import { openFlags } from "./progress";
import { ON_SITE_M, VERY_SHORT_JOB_MS } from "./thresholds";

/** The others whose pay would make this job's a second credit for one car. */
export const alsoPaid = ({ others }: Standing): OtherJob[] =>
  others.filter(({ stage }) => stage !== "accepted");

/** What a decision on this job's pay tells the server that staff saw. */
export const seenOf = (job: JudgedJob) => ({
  holds: holdsOf(job),
  alsoPaid: alsoPaid(job.standing).map(({ assignmentId }) => assignmentId),
});

/** A flag that a basement or a brisk clean explains. */
export function isRoutine(flag: Flag): boolean {
  if (flag.reason === "poor_accuracy") return flag.distanceM - flag.accuracyM <= ON_SITE_M;
  if (flag.reason === "short") return flag.durationS * SECOND_MS >= VERY_SHORT_JOB_MS;
  return flag.reason === "no_fix";
}

/** Whether a flagged job needs a decision of its own, and is left out of its visit's Clear. */
export const standsApart = (job: JudgedJob & { date: LocalDate }): boolean =>
  !openFlags(job).every(isRoutine) ||
  job.photos.some(({ doubt }) => doubt) ||
  doubtsOf(job, job.date).length > 0 ||
  job.lateCompletedAt !== null ||
  job.restored ||
  alsoPaid(job.standing).length > 0;
