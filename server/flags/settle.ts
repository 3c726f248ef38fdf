import type { Cleared } from "core/api/flag";
import { holdsOf } from "core/job/holds";
import { isFinishedWork } from "core/job/pay";
import type { JobProgress } from "core/job/progress";
import { formatRupees } from "core/money";
import type { ClearInput, DeductInput } from "core/schemas/flag";
import { type Context, instantNow, inTransaction } from "../context";
import { lockPartners } from "../db/locks";
import type { PartnerRow } from "../db/tables";
import { type AssignedJob, loadAssignment, saveProgress } from "../jobs/assignments";
import { type NamedJob, withProof } from "../jobs/proof";
import { tellAboutJob } from "../messages/system";
import { againstRule, fieldAgainstRule, found } from "../refusal";
import { creditJob, creditJobLess } from "../wallet/ledger";

/** Gives the work as it stands afterwards. */
type Settle = (tx: Context, job: AssignedJob, partner: PartnerRow) => Promise<AssignedJob>;

/** Settles all of the assignments or none, with their partners locked. */
const settleEach = (ctx: Context, ids: string[], settle: Settle) =>
  inTransaction(ctx, async (tx) => {
    const owners = tx.db.selectFrom("assignments").select("partnerId").where("id", "in", ids);
    const partners = await lockPartners(tx.db, owners);
    const results: NamedJob[] = [];
    for (const id of ids) {
      const job = await loadAssignment(tx, id);
      const partner = found(partners.find((each) => each.id === job.partnerId));
      results.push({ partnerName: partner.fullName, ...(await settle(tx, job, partner)) });
    }
    return results;
  });

async function settleOne(ctx: Context, id: string, settle: Settle) {
  const [work] = await settleEach(ctx, [id], settle);
  return withProof(ctx, work!);
}

const settled = (progress: JobProgress): JobProgress => ({
  ...progress,
  flagDetails: progress.flagDetails.map((flag) => ({ ...flag, settled: true })),
});

async function payInFull(tx: Context, job: AssignedJob, note?: string) {
  await creditJob(tx, job, note);
  await tellAboutJob(tx, job, "cleared", { amount: formatRupees(job.payoutAmountPaise) });
  return saveProgress(tx, job, settled(job.progress), {
    credited: 1,
    payDecidedAt: instantNow(tx),
  });
}

/** Finished work is paid. An unfinished job only loses its flags, and is paid on completion. */
async function clear(tx: Context, job: AssignedJob) {
  if (!job.reviewSince) return job;
  if (isFinishedWork(job.progress)) return payInFull(tx, job);
  return saveProgress(tx, job, settled(job.progress));
}

export const clearJob = (ctx: Context, assignmentId: string) => settleOne(ctx, assignmentId, clear);

function hasUnseenHold({ id, progress }: AssignedJob, seen: NonNullable<ClearInput["seen"]>) {
  const shown = seen.find(({ assignmentId }) => assignmentId === id)?.holds;
  return holdsOf(progress).some((hold) => !shown?.includes(hold));
}

export async function clearFlags(
  ctx: Context,
  { assignmentIds, seen }: ClearInput,
): Promise<Cleared> {
  const stillHeld: string[] = [];
  await settleEach(ctx, assignmentIds, async (tx, job) => {
    if (!job.reviewSince || !seen || !hasUnseenHold(job, seen)) return clear(tx, job);
    stillHeld.push(job.id);
    return job;
  });
  return { assignmentIds: assignmentIds.filter((id) => !stillHeld.includes(id)), stillHeld };
}

/** Finished work gains no more holds, so whoever saw it finished saw all that this settles. */
export const deduct = (ctx: Context, assignmentId: string, { amountPaise, note }: DeductInput) =>
  settleOne(ctx, assignmentId, async (tx, job) => {
    if (job.deductionPaise === amountPaise && job.deductionNote === note) return job;
    if (job.credited) throw againstRule("already_credited");
    if (!isFinishedWork(job.progress)) throw againstRule("not_finished");
    if (amountPaise > job.payoutAmountPaise) {
      throw fieldAgainstRule("amountPaise", "exceeds_job_pay", {
        pay: formatRupees(job.payoutAmountPaise),
      });
    }
    await creditJobLess(tx, job, amountPaise, note);
    await tellAboutJob(tx, job, "deduction", { amount: formatRupees(amountPaise), reason: note });
    return saveProgress(tx, job, settled(job.progress), {
      credited: 1,
      payDecidedAt: instantNow(tx),
      deductionPaise: amountPaise,
      deductionNote: note,
    });
  });

export const payByHand = (ctx: Context, assignmentId: string, note: string) =>
  settleOne(ctx, assignmentId, async (tx, job, partner) => {
    if (!job.endedReason) throw againstRule("not_ended");
    if (job.credited) return job;
    if (partner.deletedAt) throw againstRule("partner_deleted");
    return payInFull(tx, job, note);
  });
