import type { Message, MessagePage } from "core/api/message";
import type { Language } from "core/language";
import { hasBanner } from "core/message";
import type { MessagesQuery } from "core/schemas/message";
import { type Context, instantNow } from "../context";
import { mapPage, PAGE_AND_ONE, pageOf } from "../db/paging";
import { type MessageRow, NEVER, type PartnerRow } from "../db/tables";
import { found } from "../refusal";
import { collectBroadcasts } from "./delivery";
import { type Template, wordTemplate } from "./template";
import { versionsOf } from "./versions";

const inboxOf = (ctx: Context, partnerId: string) =>
  ctx.db
    .selectFrom("inbox")
    .innerJoin("messages", "messages.id", "inbox.messageId")
    .selectAll("messages")
    .select(["position", "bannerUntil", "readAt"])
    .where("partnerId", "=", partnerId);

export function messageView(
  row: MessageRow & { bannerUntil?: string | null; readAt?: string | null },
  language: Language,
): Message {
  const { id, title, body, audienceCity, sentBy, createdAt, bannerUntil, readAt = null } = row;
  const template = row.template ? (JSON.parse(row.template) as Template) : null;
  const words = template ? wordTemplate(template, language) : { title, body };
  const banner = bannerUntil
    ? { until: bannerUntil, assignmentIds: template?.assignmentIds ?? [] }
    : null;
  const urgent = row.urgent === 1;
  return { id, ...words, urgent, banner, audienceCity, sentBy, createdAt, readAt };
}

async function newestWithBanner(ctx: Context, partnerId: string, language: Language) {
  const rows = await inboxOf(ctx, partnerId)
    .where("readAt", "is", null)
    .where("bannerUntil", ">", instantNow(ctx))
    .orderBy("position", "desc")
    .limit(PAGE_AND_ONE)
    .execute();
  if (rows.length === 0) return [];
  const unfinished = await ctx.db
    .selectFrom("assignments")
    .select("id")
    .where("partnerId", "=", partnerId)
    .where("listedUntil", "=", NEVER)
    .execute();
  const isOpenJob = (assignmentId: string) => unfinished.some(({ id }) => id === assignmentId);
  const messages = rows.map((row) => messageView(row, language));
  return messages.filter((message) => hasBanner(message, isOpenJob, ctx.now())).slice(0, 1);
}

export async function listMessages(
  ctx: Context,
  me: PartnerRow,
  query: MessagesQuery,
  language: Language,
): Promise<MessagePage> {
  const size = await collectBroadcasts(ctx, me.id);
  const { unread } = await ctx.db
    .selectFrom("inbox")
    .select((eb) => eb.fn.countAll<number>().as("unread"))
    .where("partnerId", "=", me.id)
    .where("readAt", "is", null)
    .executeTakeFirstOrThrow();
  const page =
    query.urgentUnread === "true"
      ? { items: await newestWithBanner(ctx, me.id, language), next: null }
      : mapPage(
          await pageOf(inboxOf(ctx, me.id), { by: ["position"], direction: "desc" }, query.cursor),
          (row) => messageView(row, language),
        );
  if (query.versions !== "true") return { ...page, unread };
  return { ...page, unread, versions: await versionsOf(ctx, me, [size, unread, language]) };
}

export async function readMessage(ctx: Context, me: PartnerRow, id: string, language: Language) {
  await collectBroadcasts(ctx, me.id);
  const row = await inboxOf(ctx, me.id).where("messageId", "=", id).executeTakeFirst();
  return messageView(found(row), language);
}

export async function markRead(ctx: Context, me: PartnerRow, id: string, language: Language) {
  const message = await readMessage(ctx, me, id, language);
  if (message.readAt) return message;
  const readAt = instantNow(ctx);
  await ctx.db
    .updateTable("inbox")
    .set({ readAt })
    .where("partnerId", "=", me.id)
    .where("messageId", "=", id)
    .where("readAt", "is", null)
    .execute();
  return { ...message, readAt };
}
