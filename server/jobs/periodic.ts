import { withoutWaiting } from "core/job/gps";
import { type Context, instantNow, withPartner } from "../context";
import { type AssignedJob, loadAssignment, saveProgress } from "./assignments";

/** Flags a job that awaits GPS if its phone has been silent for too long. */
export const endGpsWaitIfOverdue = async (tx: Context, job: AssignedJob): Promise<AssignedJob> =>
  job.gpsDueAt && job.gpsDueAt <= instantNow(tx)
    ? saveProgress(tx, job, withoutWaiting(job.progress))
    : job;

export async function endOverdueGpsWaits(ctx: Context): Promise<void> {
  const overdue = await ctx.db
    .selectFrom("assignments")
    .select(["id", "partnerId"])
    .where("gpsDueAt", "<=", instantNow(ctx))
    .execute();
  for (const { id, partnerId } of overdue) {
    await withPartner(ctx, partnerId, async (tx) =>
      endGpsWaitIfOverdue(tx, await loadAssignment(tx, id)),
    );
  }
}
