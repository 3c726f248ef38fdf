import type { Job } from "core/api/job";
import type { Wallet, WalletEntry } from "core/api/wallet";
import { awaitsGps } from "core/job/gps";
import type { JobView } from "outbox/types";

export const PENDING_STAGES = ["unsent", "gps", "review"] as const;

/** A finished job whose pay is not in the balance yet. */
export interface PendingPay {
  id: string;
  job: Job;
  stage: (typeof PENDING_STAGES)[number];
}

function stageOf({ job, waiting }: JobView): PendingPay["stage"] | null {
  if (job.pay === "credited") return null;
  if (job.pay === "under_review") return "review";
  if (job.status === "completed" && awaitsGps(job)) return "gps";
  const isDone =
    job.pay === "awaiting_gps" || waiting.some(({ event }) => event.type === "complete");
  return isDone ? "unsent" : null;
}

/** Newest first, as the wallet's entries are. */
export const pendingPay = (views: JobView[]): PendingPay[] =>
  views
    .flatMap((view) => {
      const stage = stageOf(view);
      return stage ? [{ id: view.job.assignmentId, job: view.job, stage }] : [];
    })
    .reverse();

function entriesOf(job: Job, partnerId: string, createdAt: string): WalletEntry[] {
  const shared = {
    partnerId,
    bookingId: job.id,
    plate: job.plate,
    payoutId: null,
    createdAt,
    position: 0,
  };
  const entry = (type: WalletEntry["type"], amountPaise: number, note: string | null = null) => ({
    ...shared,
    id: `${type} ${job.assignmentId}`,
    type,
    amountPaise,
    note,
  });
  const credit = entry("job_credit", job.payoutAmountPaise);
  const { deduction } = job;
  return deduction
    ? [credit, entry("deduction", -deduction.amountPaise, deduction.note)]
    : [credit];
}

/** Adds the jobs that were credited after `wallet` was read: its first page would have listed them. */
export function withLaterCredits(wallet: Wallet, jobs: Job[], partnerId: string): Wallet {
  const { items, next } = wallet.entries;
  const pageFrom = next ? items.at(-1)!.createdAt : "";
  const listed = new Set(items.map(({ bookingId }) => bookingId));
  // A credit is never dated before its job's end, so no older page can hold one of these.
  const later = jobs.flatMap((job) =>
    job.pay === "credited" && !listed.has(job.id) && job.completedAt && job.completedAt > pageFrom
      ? entriesOf(job, partnerId, job.payDecidedAt ?? job.completedAt)
      : [],
  );
  const paise = later.reduce((sum, { amountPaise }) => sum + amountPaise, 0);
  return {
    ...wallet,
    balancePaise: wallet.balancePaise + paise,
    weekPaise: wallet.weekPaise + paise,
    monthPaise: wallet.monthPaise + paise,
    entries: { items: [...later.reverse(), ...items], next },
  };
}
