import type { Instant } from "core/time";
import { type Context, withPartner } from "../context";
import { NEVER, type PartnerRow } from "../db/tables";
import { requireAccess } from "../http/access";
import { cityAudience, EVERYONE } from "./audiences";

const POSITION_DIGITS = 9;

interface Arrival {
  messageId: string;
  bannerUntil: Instant | null;
}

/** The counter stays locked until `tx` commits, so no broadcast appears behind a later one. */
export async function nextBroadcastSerial(tx: Context): Promise<number> {
  const { serial } = await tx.db
    .insertInto("broadcast_counter")
    .values({ id: 1, serial: 1 })
    .onConflict((row) =>
      row.column("id").doUpdateSet((eb) => ({ serial: eb("broadcast_counter.serial", "+", 1) })),
    )
    .returning("serial")
    .executeTakeFirstOrThrow();
  return serial;
}

/** At approval. The partner gets the broadcasts that follow, and none from before. */
export async function openInbox(tx: Context, partnerId: string): Promise<void> {
  const counter = tx.db.selectFrom("broadcast_counter").select("serial").where("id", "=", 1);
  const { serial = 0 } = (await counter.executeTakeFirst()) ?? {};
  await tx.db
    .insertInto("inboxes")
    .values({ partnerId, serial, size: 0 })
    .onConflict((row) => row.column("partnerId").doNothing())
    .execute();
}

async function newBroadcasts(ctx: Context, partnerId: string) {
  const inbox = await ctx.db
    .selectFrom("inboxes")
    .select(["serial", "size"])
    .where("partnerId", "=", partnerId)
    .executeTakeFirst();
  const { serial = 0, size = 0 } = inbox ?? {};
  const broadcasts = await ctx.db
    .selectFrom("messages")
    .select(["id", "audience", "urgent", "serial"])
    .where("serial", ">", serial)
    .orderBy("serial")
    .execute();
  return { broadcasts, serial: broadcasts.at(-1)?.serial ?? serial, size };
}

/** Adds the new broadcasts to an inbox, and then `own`. Call it with the partner's lock held. */
export async function deliver(tx: Context, partner: PartnerRow, own?: Arrival): Promise<number> {
  const partnerId = partner.id;
  const { broadcasts, serial, size: before } = await newBroadcasts(tx, partnerId);
  const audiences = [EVERYONE, cityAudience(partner.city)];
  const arrivals = broadcasts
    .filter(({ audience }) => audiences.includes(audience))
    .map(({ id, urgent }): Arrival => ({ messageId: id, bannerUntil: urgent ? NEVER : null }));
  let size = before;
  for (const arrival of own ? [...arrivals, own] : arrivals) {
    const position = String((size += 1)).padStart(POSITION_DIGITS, "0");
    await tx.db
      .insertInto("inbox")
      .values({ partnerId, position, ...arrival })
      .execute();
  }
  await tx.db
    .insertInto("inboxes")
    .values({ partnerId, serial, size })
    .onConflict((row) => row.column("partnerId").doUpdateSet({ serial, size }))
    .execute();
  return size;
}

/**
 * A broadcast is one row, and reaches each inbox when its partner next looks, so that sending costs
 * the same for any audience. Resolves to the number of messages in the inbox.
 */
export async function collectBroadcasts(ctx: Context, partnerId: string): Promise<number> {
  const { broadcasts, size } = await newBroadcasts(ctx, partnerId);
  if (broadcasts.length === 0) return size;
  return withPartner(ctx, partnerId, (tx, partner) => {
    requireAccess(partner, "partner");
    return deliver(tx, partner);
  });
}
