import type { DutySession } from "core/api/duty";
import { dutyWindow, TRACKING_MAX_MS } from "core/duty";
import { correctedMs } from "core/job/clock";
import type { DutyInput } from "core/schemas/duty";
import { toInstant } from "core/time";
import { v7 as newId } from "uuid";
import { type Context, withPartner } from "../context";
import { mapPage, ONE, pageOf } from "../db/paging";
import { requireAccess } from "../http/access";
import { dropUntrackedPings } from "./pings";

const sessionsOf = (ctx: Context, partnerId: string) =>
  ctx.db.selectFrom("duty_sessions").selectAll().where("partnerId", "=", partnerId);

const lastSession = (ctx: Context, partnerId: string) =>
  sessionsOf(ctx, partnerId)
    .orderBy("startAt", "desc")
    .orderBy("id", "desc")
    .limit(ONE)
    .executeTakeFirst();

const setDutyStart = (tx: Context, partnerId: string, dutyStartAt: string | null) =>
  tx.db.updateTable("partners").set({ dutyStartAt }).where("id", "=", partnerId).execute();

async function close(tx: Context, session: DutySession, atMs: number) {
  // A change that waited offline may shorten a session that has since ended by itself.
  const endMs = Math.min(Math.max(atMs, Date.parse(session.startAt)), dutyWindow(session).to);
  const endAt = toInstant(endMs);
  if (endAt === session.endAt) return;
  await tx.db.updateTable("duty_sessions").set({ endAt }).where("id", "=", session.id).execute();
  await setDutyStart(tx, session.partnerId, null);
  await dropUntrackedPings(tx, session.partnerId, endMs);
}

/** Call it with the partner's lock held. */
export async function endDuty(tx: Context, partnerId: string, atMs: number): Promise<void> {
  const session = await lastSession(tx, partnerId);
  if (session) await close(tx, session, atMs);
}

export const changeDuty = (ctx: Context, partnerId: string, input: DutyInput) =>
  withPartner(ctx, partnerId, async (tx, partner) => {
    requireAccess(partner, "partner");
    const { onDuty, at, clockOffsetMs } = input;
    const atMs = at ? correctedMs({ at, clockOffsetMs }, { receivedMs: tx.now() }) : tx.now();
    const last = await lastSession(tx, partnerId);
    if (last && atMs < Date.parse(last.startAt)) return partner;
    // Already on duty then: a repeat, or a late copy of a change that has been undone.
    if (onDuty && last && atMs < dutyWindow(last).to) return partner;

    if (last) await close(tx, last, atMs);
    if (!onDuty) return { ...partner, dutyStartAt: null };
    // No duty is dated before the account, however wrong the phone's clock.
    const startAt = toInstant(Math.max(atMs, Date.parse(partner.createdAt)));
    await tx.db.insertInto("duty_sessions").values({ id: newId(), partnerId, startAt }).execute();
    await setDutyStart(tx, partnerId, startAt);
    return { ...partner, dutyStartAt: startAt };
  });

export async function endOverdueDuties(ctx: Context): Promise<void> {
  const cutoff = toInstant(ctx.now() - TRACKING_MAX_MS);
  const overdue = await ctx.db
    .selectFrom("partners")
    .select("id")
    .where("dutyStartAt", "<=", cutoff)
    .execute();
  for (const { id } of overdue) {
    await withPartner(ctx, id, async (tx, { dutyStartAt }) => {
      if (dutyStartAt && dutyStartAt <= cutoff) await endDuty(tx, id, tx.now());
    });
  }
}

export async function listDutySessions(ctx: Context, partnerId: string, cursor?: string) {
  const order = { by: ["startAt", "id"], direction: "desc" as const };
  return mapPage(
    await pageOf(sessionsOf(ctx, partnerId), order, cursor),
    (session): DutySession => {
      const { to } = dutyWindow(session);
      return { ...session, endAt: session.endAt ?? (to <= ctx.now() ? toInstant(to) : null) };
    },
  );
}
