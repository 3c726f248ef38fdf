import type { Cleared } from "core/api/flag";
import { isFinishedWork } from "core/job/pay";
import { formatRupees } from "core/money";
import type { ClearInput, PayByHandInput } from "core/schemas/flag";
import { type Context, inTransaction } from "../context";
import { type AssignedJob, loadAssignment, saveProgress } from "../jobs/assignments";
import { lockPartnersOfBookings } from "../jobs/lateWork";
import { tellAboutPay } from "../messages/system";
import { againstRule } from "../refusal";
import { creditJob } from "../wallet/ledger";
import {
  decideOne,
  hasUnseenHold,
  payStateOf,
  requireInformed,
  saveAsCredited,
  unconfirmedOther,
  withFlagsSettled,
} from "./decision";

const totalPay = (jobs: AssignedJob[]) => jobs.reduce((sum, job) => sum + job.payPaise, 0);

const tellOfCredits = (tx: Context, jobs: AssignedJob[]) =>
  tellAboutPay(tx, jobs, "cleared", (own) => ({ amount: formatRupees(totalPay(own)) }));

async function payInFull(tx: Context, job: AssignedJob, note?: string) {
  await creditJob(tx, job, note);
  return saveAsCredited(tx, job, { payNote: note ?? null });
}

const isClearable = (job: AssignedJob) =>
  job.reviewSince !== null || payStateOf(job) === "awaiting_gps";

/** An unfinished job only loses its flags, and is paid on completion. */
const clearEarly = (tx: Context, job: AssignedJob) =>
  saveProgress(tx, job, withFlagsSettled(job.progress));

export const clearJob = (ctx: Context, assignmentId: string) =>
  decideOne(ctx, assignmentId, async (tx, job) => {
    if (!isClearable(job)) return;
    if (isFinishedWork(job.progress)) {
      await requireInformed(tx, job);
      await tellOfCredits(tx, [await payInFull(tx, job)]);
    } else {
      await clearEarly(tx, job);
    }
  });

/** Clears all that are as staff saw them, in one transaction, and tells each partner once. */
export const clearJobs = (ctx: Context, { assignmentIds, seen }: ClearInput) =>
  inTransaction(ctx, async (tx): Promise<Cleared> => {
    await lockPartnersOfBookings(tx, assignmentIds);
    const paid: AssignedJob[] = [];
    const stillHeld: string[] = [];
    const alreadySettled: Cleared["alreadySettled"] = [];
    for (const assignmentId of new Set(assignmentIds)) {
      const job = await loadAssignment(tx, assignmentId);
      const shown = seen && (seen.find((one) => one.assignmentId === job.id) ?? { holds: [] });
      if (!isClearable(job)) {
        alreadySettled.push({ assignmentId, deductionPaise: job.deductionPaise ?? 0 });
      } else if (shown && hasUnseenHold(job, shown)) stillHeld.push(assignmentId);
      else if (!isFinishedWork(job.progress)) await clearEarly(tx, job);
      else if (await unconfirmedOther(tx, job, shown)) stillHeld.push(assignmentId);
      else paid.push(await payInFull(tx, job));
    }
    await tellOfCredits(tx, paid);
    return {
      assignmentIds: assignmentIds.filter((id) => !stillHeld.includes(id)),
      stillHeld,
      alreadySettled,
      creditedPaise: totalPay(paid),
    };
  });

export const payByHand = (ctx: Context, assignmentId: string, { note, seen }: PayByHandInput) =>
  decideOne(ctx, assignmentId, async (tx, job, partner) => {
    if (job.payNote === note) return;
    if (!job.endedReason && payStateOf(job) !== "awaiting_gps") throw againstRule("not_ended");
    if (job.credited && seen) throw againstRule("already_credited");
    if (job.credited) return;
    if (partner.deletedAt) throw againstRule("partner_deleted");
    await requireInformed(tx, job, seen);
    await tellOfCredits(tx, [await payInFull(tx, job, note)]);
  });
