import { covers, dutyWindow, TRACKING_MAX_MS, type TrackingWindow } from "core/duty";
import { toInstant } from "core/time";
import type { Context } from "../context";
import type { PartnerRow } from "../db/tables";

type Started = Pick<PartnerRow, "dutyStartAt">;

const currentDuty = ({ dutyStartAt }: Started) =>
  dutyStartAt ? dutyWindow({ startAt: dutyStartAt, endAt: null }) : null;

/** False once 12 hours are up, whether or not the periodic work has closed the session. */
export const isOnDuty = (partner: Started, nowMs: number): boolean =>
  nowMs < (currentDuty(partner)?.to ?? 0);

async function windowsBetween(ctx: Context, partnerId: string, fromMs: number, toMs: number) {
  const duties = await ctx.db
    .selectFrom("duty_sessions")
    .select(["startAt", "endAt"])
    .where("partnerId", "=", partnerId)
    .where("startAt", ">=", toInstant(fromMs - TRACKING_MAX_MS))
    .where("startAt", "<=", toInstant(toMs))
    .execute();
  const jobs = await ctx.db
    .selectFrom("assignments")
    .select(["trackedFrom", "trackedTo"])
    .where("partnerId", "=", partnerId)
    .where("trackedTo", ">=", toInstant(fromMs))
    .where("trackedTo", "<=", toInstant(toMs + TRACKING_MAX_MS))
    .$narrowType<{ trackedFrom: string; trackedTo: string }>()
    .execute();
  return [
    ...duties.map(dutyWindow),
    ...jobs.map((job) => ({ from: Date.parse(job.trackedFrom), to: Date.parse(job.trackedTo) })),
  ];
}

/** Those of the pings that are dated within the partner's duty or an active job. */
export async function whileTracked<Ping extends { at: string }>(
  ctx: Context,
  partner: PartnerRow,
  pings: Ping[],
): Promise<Ping[]> {
  const times = pings.map(({ at }) => Date.parse(at));
  const duty = currentDuty(partner);
  if (times.every((ms) => covers(duty, ms))) return pings;
  const first = times.reduce((a, b) => Math.min(a, b));
  const last = times.reduce((a, b) => Math.max(a, b));
  const windows: TrackingWindow[] = await windowsBetween(ctx, partner.id, first, last);
  return pings.filter(({ at }) => windows.some((window) => covers(window, Date.parse(at))));
}
