import type { Cleared } from "core/api/staff";
import { holdsOf } from "core/job/holds";
import { isFinishedWork } from "core/job/pay";
import type { JobProgress } from "core/job/progress";
import { formatRupees } from "core/money";
import type { ClearInput, DeductInput } from "core/schemas/staff";
import { type Context, inTransaction } from "../context";
import { lockPartners } from "../db/locks";
import type { PartnerRow } from "../db/tables";
import { loadAssignment, saveProgress, type Work } from "../jobs/assignments";
import { type NamedWork, withProof } from "../jobs/proof";
import { tellAboutJob } from "../messages/system";
import { againstRule, fieldAgainstRule, found } from "../refusal";
import { creditJob, creditJobLess } from "../wallet/ledger";

/** Gives the work as it stands afterwards. */
type Settle = (tx: Context, work: Work, partner: PartnerRow) => Promise<Work>;

/** Settles all of the assignments or none, with their partners locked. */
const settleEach = (ctx: Context, ids: string[], settle: Settle) =>
  inTransaction(ctx, async (tx) => {
    const owners = tx.db.selectFrom("assignments").select("partnerId").where("id", "in", ids);
    const partners = await lockPartners(tx.db, owners);
    const results: NamedWork[] = [];
    for (const id of ids) {
      const work = await loadAssignment(tx, id);
      const partner = found(partners.find((each) => each.id === work.partnerId));
      results.push({ partnerName: partner.fullName, ...(await settle(tx, work, partner)) });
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

async function payInFull(tx: Context, work: Work, note?: string) {
  await creditJob(tx, work, note);
  await tellAboutJob(tx, work, "cleared", { amount: formatRupees(work.payoutAmountPaise) });
  return saveProgress(tx, work, settled(work.progress), { credited: 1 });
}

/** Finished work is paid. An unfinished job only loses its flags, and is paid on completion. */
async function clear(tx: Context, work: Work) {
  if (!work.reviewSince) return work;
  if (isFinishedWork(work.progress)) return payInFull(tx, work);
  return saveProgress(tx, work, settled(work.progress));
}

export const clearJob = (ctx: Context, assignmentId: string) => settleOne(ctx, assignmentId, clear);

function hasUnseenHold({ id, progress }: Work, seen: NonNullable<ClearInput["seen"]>) {
  const shown = seen.find(({ assignmentId }) => assignmentId === id)?.holds;
  return holdsOf(progress).some((hold) => !shown?.includes(hold));
}

export async function clearFlags(
  ctx: Context,
  { assignmentIds, seen }: ClearInput,
): Promise<Cleared> {
  const stillHeld: string[] = [];
  await settleEach(ctx, assignmentIds, async (tx, work) => {
    if (!work.reviewSince || !seen || !hasUnseenHold(work, seen)) return clear(tx, work);
    stillHeld.push(work.id);
    return work;
  });
  return { assignmentIds: assignmentIds.filter((id) => !stillHeld.includes(id)), stillHeld };
}

/** Finished work gains no more holds, so whoever saw it finished saw all that this settles. */
export const deduct = (ctx: Context, assignmentId: string, { amountPaise, note }: DeductInput) =>
  settleOne(ctx, assignmentId, async (tx, work) => {
    if (work.deductionPaise === amountPaise && work.deductionNote === note) return work;
    if (work.credited) throw againstRule("already_credited");
    if (!isFinishedWork(work.progress)) throw againstRule("not_finished");
    if (amountPaise > work.payoutAmountPaise) {
      throw fieldAgainstRule("amountPaise", "exceeds_job_pay", {
        pay: formatRupees(work.payoutAmountPaise),
      });
    }
    await creditJobLess(tx, work, amountPaise, note);
    await tellAboutJob(tx, work, "deduction", { amount: formatRupees(amountPaise), reason: note });
    return saveProgress(tx, work, settled(work.progress), {
      credited: 1,
      deductionPaise: amountPaise,
      deductionNote: note,
    });
  });

export const payByHand = (ctx: Context, assignmentId: string, note: string) =>
  settleOne(ctx, assignmentId, async (tx, work, partner) => {
    if (!work.endedReason) throw againstRule("not_ended");
    if (work.credited) return work;
    if (partner.deletedAt) throw againstRule("partner_deleted");
    return payInFull(tx, work, note);
  });
