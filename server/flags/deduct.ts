import { isFinishedWork, isStillDeductible } from "core/job/pay";
import { DEDUCTION_DAYS } from "core/job/thresholds";
import { formatRupees } from "core/money";
import type { DeductInput } from "core/schemas/flag";
import { type Context, instantNow } from "../context";
import { type AssignedJob, saveProgress } from "../jobs/assignments";
import { tellAboutPay } from "../messages/system";
import { againstRule, fieldAgainstRule } from "../refusal";
import { handleDoubtNotice } from "../staffNotices/notices";
import { creditJobLess, deductAfterCredit } from "../wallet/ledger";
import { decideOne, requireInformed, saveAsCredited } from "./decision";

function requireDeductible(tx: Context, job: AssignedJob, input: DeductInput) {
  if (!job.credited) {
    if (!isFinishedWork(job.progress)) throw againstRule("not_finished");
  } else if (!input.afterCredit) {
    throw againstRule("already_credited");
  } else if (job.deductionPaise) {
    throw againstRule("already_deducted", { amount: formatRupees(job.deductionPaise) });
  } else if (!job.payDecidedAt || !isStillDeductible(job.payDecidedAt, tx.now())) {
    throw againstRule("too_late_to_deduct", { days: DEDUCTION_DAYS });
  }
  if (input.amountPaise > job.payPaise) {
    throw fieldAgainstRule("amountPaise", "exceeds_job_pay", { pay: formatRupees(job.payPaise) });
  }
}

/** On a held job, the credit and the deduction are written together. */
export const deduct = (ctx: Context, assignmentId: string, input: DeductInput) =>
  decideOne(ctx, assignmentId, async (tx, job) => {
    const { amountPaise, note } = input;
    if (job.deductionPaise === amountPaise && job.deductionNote === note) return;
    requireDeductible(tx, job, input);
    const deduction = { deductionPaise: amountPaise, deductionNote: note };
    if (job.credited) {
      await deductAfterCredit(tx, job, amountPaise, note);
      await saveProgress(tx, job, job.progress, { ...deduction, payDecidedAt: instantNow(tx) });
      await handleDoubtNotice(tx, job.id);
    } else {
      await requireInformed(tx, job, input.seen);
      await creditJobLess(tx, job, amountPaise, note);
      await saveAsCredited(tx, job, deduction);
    }
    const values = { amount: formatRupees(amountPaise), reason: note };
    await tellAboutPay(tx, [job], "deduction", () => values);
  });
