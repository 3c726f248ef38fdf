import type { DutyEnd } from "core/api/duty";
import { dutyWindow, TRACKING_MAX_MS } from "core/duty";
import { correctedMs } from "core/job/clock";
import type { Stamp } from "core/job/events";
import type { DutyInput } from "core/schemas/duty";
import { type Instant, toInstant } from "core/time";
import { type Context, withPartner } from "../context";
import type { PartnerRow } from "../db/tables";
import { requireAccess } from "../http/access";
import { dropUntrackedPings } from "./pings";
import { addSession, closeSession, openSessionOf, sessionsEndingAfter } from "./record";
import { saveDuty } from "./state";
import { isOnDuty } from "./windows";

function timeOf(tx: Context, { at, clockOffsetMs }: Partial<Stamp>): number {
  return at ? correctedMs({ at, clockOffsetMs }, { receivedMs: tx.now() }) : tx.now();
}

/** A stored time that lies in the future was written before the clock was set back, and bars nothing. */
const isBefore = (tx: Context, atMs: number, stored: Instant | null) =>
  stored !== null && atMs < Date.parse(stored) && Date.parse(stored) <= tx.now();

async function start(tx: Context, partner: PartnerRow, startAt: Instant) {
  await addSession(tx, partner.id, startAt, null);
  return saveDuty(tx, partner, { dutyStartAt: startAt, dutyRenewedAt: null, dutyEndedBy: null });
}

async function stop(tx: Context, partner: PartnerRow, because: DutyEnd, atMs: number) {
  const session = await openSessionOf(tx, partner.id);
  const endMs = Math.min(atMs, session ? dutyWindow(session).to : atMs);
  if (session) await closeSession(tx, session, endMs);
  return saveDuty(tx, partner, {
    dutyStartAt: null,
    dutyRenewedAt: null,
    dutyEndedBy: endMs < atMs ? "time_limit" : because,
    dutyEndedAt: toInstant(endMs),
  });
}

async function goOff(tx: Context, partner: PartnerRow, because: DutyEnd, atMs: number) {
  if (isBefore(tx, atMs, partner.dutyStartAt ?? partner.dutyEndedAt)) {
    // A change that waited offline still shortens the record of the duty that it was made in.
    const sessions = await sessionsEndingAfter(tx, partner.id, atMs);
    const session = sessions.find(({ startAt }) => Date.parse(startAt) <= atMs);
    if (session) await closeSession(tx, session, atMs);
    return partner;
  }
  // A duty that began offline may yet arrive, and a sign-out must end that too.
  if (!partner.dutyStartAt && because !== "sign_out") return partner;
  const { dutyRenewedAt } = partner;
  const stopped = await stop(tx, partner, because, atMs);
  return dutyRenewedAt && isBefore(tx, atMs, dutyRenewedAt)
    ? start(tx, stopped, dutyRenewedAt)
    : stopped;
}

async function goOn(tx: Context, partner: PartnerRow, atMs: number) {
  // No duty is dated before the account, however wrong the phone's clock.
  const startAt = isBefore(tx, atMs, partner.createdAt) ? partner.createdAt : toInstant(atMs);
  if (partner.dutyStartAt && isOnDuty(partner, atMs)) {
    const isRenewal = startAt > (partner.dutyRenewedAt ?? partner.dutyStartAt);
    return isRenewal ? saveDuty(tx, partner, { dutyRenewedAt: startAt }) : partner;
  }
  if (partner.dutyEndedAt && isBefore(tx, atMs, partner.dutyEndedAt)) {
    // It is over already, and only joins the record.
    const isUnrecorded = (await sessionsEndingAfter(tx, partner.id, atMs)).length === 0;
    if (isUnrecorded) await addSession(tx, partner.id, startAt, partner.dutyEndedAt);
    return partner;
  }
  const offDuty = partner.dutyStartAt ? await stop(tx, partner, "time_limit", atMs) : partner;
  return start(tx, offDuty, startAt);
}

export const changeDuty = (ctx: Context, partnerId: string, input: DutyInput) =>
  withPartner(ctx, partnerId, async (tx, partner) => {
    requireAccess(partner, "partner");
    const atMs = timeOf(tx, input);
    if (isBefore(tx, atMs, partner.dutyBarredAt)) return partner;
    if (input.onDuty) {
      // Its time cannot tell a late copy, since one dated in the future counts from its arrival.
      if (input.id === partner.dutyChangeId) return partner;
      return goOn(
        tx,
        input.id ? await saveDuty(tx, partner, { dutyChangeId: input.id }) : partner,
        atMs,
      );
    }
    const changed = await goOff(tx, partner, "partner", atMs);
    await dropUntrackedPings(tx, partnerId, atMs);
    return changed;
  });

/**
 * A sign-out ends, as of `stamp`, a duty that began before it. A suspension or a reset code ends
 * duty now, and bars every change that still waits on a phone.
 */
export const endDuty = (
  ctx: Context,
  partnerId: string,
  because: "sign_out" | "suspension" | "reset_code",
  stamp: Partial<Stamp> = {},
): Promise<void> =>
  withPartner(ctx, partnerId, async (tx, partner) => {
    const atMs = timeOf(tx, stamp);
    if (because === "sign_out") await goOff(tx, partner, because, atMs);
    else
      await saveDuty(tx, await stop(tx, partner, because, atMs), { dutyBarredAt: toInstant(atMs) });
    await dropUntrackedPings(tx, partnerId, atMs);
  });

export async function endOverdueDuties(ctx: Context): Promise<void> {
  const overdue = await ctx.db
    .selectFrom("partners")
    .select("id")
    .where("dutyStartAt", "<=", toInstant(ctx.now() - TRACKING_MAX_MS))
    .execute();
  for (const { id } of overdue) {
    await withPartner(ctx, id, async (tx, partner) => {
      if (partner.dutyStartAt && !isOnDuty(partner, tx.now())) {
        await stop(tx, partner, "time_limit", tx.now());
      }
    });
  }
}
