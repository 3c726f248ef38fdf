import type { DutySession } from "core/api/duty";
import { asOf, dutyWindow, TRACKING_MAX_MS } from "core/duty";
import { type Instant, toInstant } from "core/time";
import { v7 as newId } from "uuid";
import type { Context } from "../context";
import { mapPage, pageOf } from "../db/paging";
import type { PartnerRow } from "../db/tables";
import { saveDuty } from "./state";

const sessionsOf = (ctx: Context, partnerId: string) =>
  ctx.db.selectFrom("duty_sessions").selectAll().where("partnerId", "=", partnerId);

export const openSessionOf = (ctx: Context, partnerId: string) =>
  sessionsOf(ctx, partnerId).where("endAt", "is", null).executeTakeFirst();

export const sessionsEndingAfter = (ctx: Context, partnerId: string, ms: number) =>
  sessionsOf(ctx, partnerId)
    .where("startAt", ">=", toInstant(ms - TRACKING_MAX_MS))
    .where("endAt", ">", toInstant(ms))
    .execute();

export async function addSession(
  tx: Context,
  partnerId: string,
  startAt: Instant,
  until: Instant | null,
) {
  const endAt = until && toInstant(dutyWindow({ startAt, endAt: until }).to);
  await tx.db
    .insertInto("duty_sessions")
    .values({ id: newId(), partnerId, startAt, endAt })
    .execute();
}

/**
 * A running duty whose start is later than `nowMs` began before the server's clock was set back.
 * It is moved to begin then, or its pings would fall outside it. Gives the partner as they now are.
 */
export async function withDutyBegunBy(tx: Context, partner: PartnerRow, nowMs: number) {
  const startAt = toInstant(nowMs);
  if (!partner.dutyStartAt || partner.dutyStartAt <= startAt) return partner;
  await tx.db
    .updateTable("duty_sessions")
    .set({ startAt })
    .where("partnerId", "=", partner.id)
    .where("endAt", "is", null)
    .execute();
  return saveDuty(tx, partner, { dutyStartAt: startAt, dutyRenewedAt: null });
}

export async function closeSession(tx: Context, { id, startAt }: DutySession, endMs: number) {
  const endAt = toInstant(Math.max(endMs, Date.parse(startAt)));
  await tx.db.updateTable("duty_sessions").set({ endAt }).where("id", "=", id).execute();
}

export async function listDutySessions(ctx: Context, partnerId: string, cursor?: string) {
  const order = { by: ["startAt", "id"], direction: "desc" as const };
  const page = await pageOf(sessionsOf(ctx, partnerId), order, cursor);
  return mapPage(page, (session): DutySession => asOf(session, ctx.now()));
}
