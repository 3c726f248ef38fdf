import type { Assignment, OtherJob } from "core/api/flag";
import { holdsOf } from "core/job/holds";
import { payOf } from "core/job/pay";
import type { JobProgress } from "core/job/progress";
import { alsoPaid } from "core/job/review";
import { formatRupees } from "core/money";
import type { Seen } from "core/schemas/flag";
import { type Context, instantNow, inTransaction } from "../context";
import type { AssignmentRow, PartnerRow } from "../db/tables";
import { type AssignedJob, loadAssignment, saveProgress } from "../jobs/assignments";
import { completeByLateWork, lockPartnersOfBookings } from "../jobs/lateWork";
import { withProof } from "../jobs/proof";
import { readStandings } from "../jobs/standing";
import { againstRule, found, refusal } from "../refusal";
import { handleDoubtNotice } from "../staffNotices/notices";

// What Clear, Deduct and Pay by hand have in common.

/** Decides one job with everyone concerned locked, and gives it as it stands afterwards. */
export const decideOne = (
  ctx: Context,
  id: string,
  decide: (tx: Context, job: AssignedJob, partner: PartnerRow) => Promise<unknown>,
): Promise<Assignment> =>
  inTransaction(ctx, async (tx) => {
    const partners = await lockPartnersOfBookings(tx, [id]);
    const job = await loadAssignment(tx, id);
    const partner = found(partners.find((each) => each.id === job.partnerId));
    await decide(tx, job, partner);
    const decided = { partnerName: partner.fullName, ...(await loadAssignment(tx, id)) };
    return found((await withProof(tx, [decided]))[0]);
  });

export const payStateOf = (job: AssignedJob) => payOf(job.progress, job.credited === 1);

export const hasUnseenHold = (job: AssignedJob, seen: Seen): boolean =>
  holdsOf(job.progress).some((hold) => !seen.holds.includes(hold));

/**
 * Other work on the booking that staff have not confirmed paying as well. A caller that does not say
 * what it saw is let past only other late work, which is never credited by itself.
 */
export async function unconfirmedOther(
  tx: Context,
  job: AssignedJob,
  seen?: Seen,
): Promise<OtherJob | undefined> {
  const standing = (await readStandings(tx, [job]))(job.id);
  return alsoPaid(standing).find(({ assignmentId, stage, ended }) =>
    seen?.alsoPaid ? !seen.alsoPaid.includes(assignmentId) : stage === "paid" || !ended,
  );
}

/** Refuses a credit that staff decided on without knowing how the job or its booking stands. */
export async function requireInformed(tx: Context, job: AssignedJob, seen?: Seen) {
  if (seen && hasUnseenHold(job, seen)) throw refusal(409, "changed_meanwhile");
  const other = await unconfirmedOther(tx, job, seen);
  if (!other) return;
  const values = { name: other.partnerName, amount: formatRupees(other.payPaise) };
  throw againstRule(other.stage === "paid" ? "second_credit" : "second_partner", values);
}

export const withFlagsSettled = (progress: JobProgress): JobProgress => ({
  ...progress,
  flagDetails: progress.flagDetails.map((flag) => ({ ...flag, settled: true })),
});

/** Records a credit that staff have just written to the ledger. */
export async function saveAsCredited(
  tx: Context,
  job: AssignedJob,
  also: Partial<Pick<AssignmentRow, "payNote" | "deductionPaise" | "deductionNote">> = {},
): Promise<AssignedJob> {
  await handleDoubtNotice(tx, job.id);
  const columns = { ...also, credited: 1, payDecidedAt: instantNow(tx) } as const;
  return completeByLateWork(
    tx,
    await saveProgress(tx, job, withFlagsSettled(job.progress), columns),
  );
}
