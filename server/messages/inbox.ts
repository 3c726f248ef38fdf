import type { Message, MessagePage } from "core/api/message";
import type { Language } from "core/language";
import type { MessagesQuery } from "core/schemas/message";
import { MINUTE_MS, toInstant } from "core/time";
import { sql } from "kysely";
import { type Context, instantNow, withPartner } from "../context";
import { mapPage, ONE, pageOf } from "../db/paging";
import type { MessageRow, PartnerRow } from "../db/tables";
import { requireAccess } from "../http/access";
import { found } from "../refusal";
import { cityAudience, EVERYONE, partnerAudience } from "./audiences";
import { wordTemplate } from "./system";

/** A message may commit after one that is dated a little later. */
const OVERLAP_MS = MINUTE_MS;

/**
 * A broadcast is one row, and reaches each inbox when its partner next looks. So sending costs the
 * same for any audience, and a poll reads only what is new.
 */
async function collectNew(ctx: Context, me: PartnerRow): Promise<void> {
  const { newest } = await ctx.db
    .selectFrom("inbox")
    .select((eb) => eb.fn.max<string | null>("createdAt").as("newest"))
    .where("partnerId", "=", me.id)
    .executeTakeFirstOrThrow();
  const approvedMs = Date.parse(me.approvedAt ?? me.createdAt);
  const fromMs = newest ? Math.max(approvedMs, Date.parse(newest) - OVERLAP_MS) : approvedMs;
  const fresh = ctx.db
    .selectFrom("messages")
    .select([sql<string>`cast(${me.id} as text)`.as("partnerId"), "id", "urgent", "createdAt"])
    .where("audience", "in", [EVERYONE, cityAudience(me.city), partnerAudience(me.id)])
    .where("createdAt", ">=", toInstant(fromMs))
    // Not NOT EXISTS, for which PostgreSQL may read the partner's whole inbox.
    .where(
      sql`(select 1 from inbox where "partnerId" = ${me.id} and "messageId" = messages.id)`,
      "is",
      null,
    );
  if (!(await fresh.limit(ONE).executeTakeFirst())) return;
  await withPartner(ctx, me.id, (tx, partner) => {
    requireAccess(partner, "partner");
    return tx.db
      .insertInto("inbox")
      .columns(["partnerId", "messageId", "urgent", "createdAt"])
      .expression(fresh)
      .execute();
  });
}

const inboxOf = (ctx: Context, partnerId: string) =>
  ctx.db
    .selectFrom("inbox")
    .innerJoin("messages", "messages.id", "inbox.messageId")
    .selectAll("messages")
    .select(["messageId", "readAt"])
    .where("partnerId", "=", partnerId);

export function messageView(
  row: MessageRow & { readAt?: string | null },
  language: Language,
): Message {
  const { id, title, body, template, audienceCity, sentBy, createdAt, readAt = null } = row;
  const words = template ? wordTemplate(template, language) : { title, body };
  return { id, ...words, urgent: row.urgent === 1, audienceCity, sentBy, createdAt, readAt };
}

async function newestUrgentUnread(ctx: Context, partnerId: string) {
  const items = await inboxOf(ctx, partnerId)
    .where("readAt", "is", null)
    .where("inbox.urgent", "=", 1)
    .orderBy("inbox.createdAt", "desc")
    .orderBy("messageId", "desc")
    .limit(ONE)
    .execute();
  return { items, next: null };
}

export async function listMessages(
  ctx: Context,
  me: PartnerRow,
  { urgentUnread, cursor }: MessagesQuery,
  language: Language,
): Promise<MessagePage> {
  await collectNew(ctx, me);
  const { unread } = await ctx.db
    .selectFrom("inbox")
    .select((eb) => eb.fn.countAll<number>().as("unread"))
    .where("partnerId", "=", me.id)
    .where("readAt", "is", null)
    .executeTakeFirstOrThrow();
  const order = { by: ["inbox.createdAt", "messageId"], direction: "desc" as const };
  const page =
    urgentUnread === "true"
      ? await newestUrgentUnread(ctx, me.id)
      : await pageOf(inboxOf(ctx, me.id), order, cursor);
  return { ...mapPage(page, (row) => messageView(row, language)), unread };
}

export async function markRead(ctx: Context, me: PartnerRow, id: string, language: Language) {
  await collectNew(ctx, me);
  await ctx.db
    .updateTable("inbox")
    .set({ readAt: instantNow(ctx) })
    .where("partnerId", "=", me.id)
    .where("messageId", "=", id)
    .where("readAt", "is", null)
    .execute();
  const row = await inboxOf(ctx, me.id).where("messageId", "=", id).executeTakeFirst();
  return messageView(found(row), language);
}
