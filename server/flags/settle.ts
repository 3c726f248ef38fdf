import type { Cleared } from "core/api/staff";
import { holdsOf } from "core/job/holds";
import { isFinishedWork } from "core/job/pay";
import type { JobProgress } from "core/job/progress";
import { formatRupees } from "core/money";
import type { ClearInput, DeductInput } from "core/schemas/staff";
import { type Context, inTransaction } from "../context";
import { lockPartners } from "../db/locks";
import { loadAssignment, saveProgress, type Work } from "../jobs/assignments";
import { tellAboutJob } from "../messages/system";
import { againstRule, fieldAgainstRule } from "../refusal";
import { creditJob, creditJobLess } from "../wallet/ledger";

/** Settles all of the assignments or none, with their partners locked. */
const settleEach = (
  ctx: Context,
  ids: string[],
  settle: (tx: Context, work: Work, partnerDeleted: boolean) => Promise<void>,
) =>
  inTransaction(ctx, async (tx) => {
    const owners = tx.db.selectFrom("assignments").select("partnerId").where("id", "in", ids);
    const partners = await lockPartners(tx.db, owners);
    for (const id of ids) {
      const work = await loadAssignment(tx, id);
      const isDeleted = partners.some((each) => each.id === work.partnerId && each.deletedAt);
      await settle(tx, work, isDeleted);
    }
  });

const settled = (progress: JobProgress): JobProgress => ({
  ...progress,
  flagDetails: progress.flagDetails.map((flag) => ({ ...flag, settled: true })),
});

async function payInFull(tx: Context, work: Work, note?: string) {
  await creditJob(tx, work, note);
  await saveProgress(tx, work, settled(work.progress), { credited: 1 });
  await tellAboutJob(tx, work, "cleared", { amount: formatRupees(work.payoutAmountPaise) });
}

function hasUnseenHold({ id, progress }: Work, seen: NonNullable<ClearInput["seen"]>) {
  const shown = seen.find(({ assignmentId }) => assignmentId === id)?.holds;
  return holdsOf(progress).some((hold) => !shown?.includes(hold));
}

/** Finished work is paid. An unfinished job only loses its flags, and is paid on completion. */
export async function clearFlags(
  ctx: Context,
  { assignmentIds, seen }: ClearInput,
): Promise<Cleared> {
  const stillHeld: string[] = [];
  await settleEach(ctx, assignmentIds, async (tx, work) => {
    if (!work.reviewSince) return;
    if (seen && hasUnseenHold(work, seen)) stillHeld.push(work.id);
    else if (isFinishedWork(work.progress)) await payInFull(tx, work);
    else await saveProgress(tx, work, settled(work.progress));
  });
  return { assignmentIds: assignmentIds.filter((id) => !stillHeld.includes(id)), stillHeld };
}

/** Finished work gains no more holds, so whoever saw it finished saw all that this settles. */
export const deduct = (ctx: Context, assignmentId: string, { amountPaise, note }: DeductInput) =>
  settleEach(ctx, [assignmentId], async (tx, work) => {
    if (work.deductionPaise === amountPaise && work.deductionNote === note) return;
    if (work.credited) throw againstRule("already_credited");
    if (!isFinishedWork(work.progress)) throw againstRule("not_finished");
    if (amountPaise > work.payoutAmountPaise) {
      throw fieldAgainstRule("amountPaise", "exceeds_job_pay", {
        pay: formatRupees(work.payoutAmountPaise),
      });
    }
    await creditJobLess(tx, work, amountPaise, note);
    await saveProgress(tx, work, settled(work.progress), {
      credited: 1,
      deductionPaise: amountPaise,
      deductionNote: note,
    });
    await tellAboutJob(tx, work, "deduction", { amount: formatRupees(amountPaise), reason: note });
  });

export const payByHand = (ctx: Context, assignmentId: string, note: string) =>
  settleEach(ctx, [assignmentId], async (tx, work, partnerDeleted) => {
    if (!work.endedReason) throw againstRule("not_ended");
    if (work.credited) return;
    if (partnerDeleted) throw againstRule("partner_deleted");
    await payInFull(tx, work, note);
  });
