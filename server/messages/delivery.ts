import type { Instant } from "core/time";
import { inChunks } from "../chunks";
import { type Context, withPartner } from "../context";
import { NEVER, type PartnerRow } from "../db/tables";
import { requireAccess } from "../http/access";
import { cityAudience, EVERYONE } from "./audiences";

const POSITION_DIGITS = 9;

interface Arrival {
  messageId: string;
  bannerUntil: Instant | null;
}

interface Delivery {
  partner: PartnerRow;
  own?: Arrival;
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

const broadcastsAfter = (ctx: Context, serial: number) =>
  ctx.db
    .selectFrom("messages")
    .select(["id", "audience", "urgent", "serial"])
    .where("serial", ">", serial)
    .orderBy("serial")
    .$narrowType<{ serial: number }>()
    .execute();

/** One that was never opened is empty. */
async function inboxesOf(ctx: Context, partnerIds: string[]) {
  const query = ctx.db.selectFrom("inboxes").selectAll().where("partnerId", "in", partnerIds);
  const stored = new Map((await query.execute()).map((inbox) => [inbox.partnerId, inbox]));
  return partnerIds.map((partnerId) => stored.get(partnerId) ?? { partnerId, serial: 0, size: 0 });
}

/**
 * Adds the new broadcasts to each inbox, and then its `own` message. It takes a chunk of partners,
 * each once, whose locks are held. Resolves to the number of messages in each inbox.
 */
export async function deliver(tx: Context, deliveries: Delivery[]): Promise<number[]> {
  const inboxes = await inboxesOf(
    tx,
    deliveries.map(({ partner }) => partner.id),
  );
  const broadcasts = await broadcastsAfter(tx, Math.min(...inboxes.map(({ serial }) => serial)));
  const entries = deliveries.flatMap(({ partner, own }, at) => {
    const inbox = inboxes[at]!;
    const audiences = [EVERYONE, cityAudience(partner.city)];
    const unseen = broadcasts.filter(({ serial }) => serial > inbox.serial);
    const arrivals = unseen
      .filter(({ audience }) => audiences.includes(audience))
      .map(({ id, urgent }): Arrival => ({ messageId: id, bannerUntil: urgent ? NEVER : null }));
    inbox.serial = unseen.at(-1)?.serial ?? inbox.serial;
    return (own ? [...arrivals, own] : arrivals).map((arrival) => ({
      partnerId: partner.id,
      position: String((inbox.size += 1)).padStart(POSITION_DIGITS, "0"),
      ...arrival,
    }));
  });
  await inChunks(entries, (some) => tx.db.insertInto("inbox").values(some).execute());
  await tx.db
    .insertInto("inboxes")
    .values(inboxes)
    .onConflict((row) =>
      row
        .column("partnerId")
        .doUpdateSet(({ ref }) => ({ serial: ref("excluded.serial"), size: ref("excluded.size") })),
    )
    .execute();
  return inboxes.map(({ size }) => size);
}

/**
 * A broadcast is one row, and reaches each inbox when its partner next looks, so that sending costs
 * the same for any audience. Resolves to the number of messages in the inbox.
 */
export async function collectBroadcasts(ctx: Context, partnerId: string): Promise<number> {
  const { serial, size } = (await inboxesOf(ctx, [partnerId]))[0]!;
  if ((await broadcastsAfter(ctx, serial)).length === 0) return size;
  return withPartner(ctx, partnerId, async (tx, partner) => {
    requireAccess(partner, "partner");
    return (await deliver(tx, [{ partner }]))[0]!;
  });
}
