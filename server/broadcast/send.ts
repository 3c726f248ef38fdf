import type { Audience } from "core/api/broadcast";
import { cityKey } from "core/city";
import type { BroadcastInput } from "core/schemas/broadcast";
import { type Context, instantNow } from "../context";
import type { MessageRow } from "../db/tables";
import { cityAudience, EVERYONE } from "../messages/audiences";
import { requireSameContent } from "../refusal";

export function countAudience(ctx: Context, city?: string): Promise<Audience> {
  let query = ctx.db
    .selectFrom("partners")
    .select((eb) => eb.fn.countAll<number>().as("recipients"))
    .where("role", "=", "partner")
    .where("status", "=", "approved");
  if (city) query = query.where("cityKey", "=", cityKey(city));
  return query.executeTakeFirstOrThrow();
}

export async function broadcast(
  ctx: Context,
  input: BroadcastInput,
  sentBy: string,
): Promise<MessageRow> {
  const content = {
    title: input.title,
    body: input.body,
    audience: input.audienceCity ? cityAudience(input.audienceCity) : EVERYONE,
    urgent: input.urgent ? 1 : 0,
  } as const;
  await ctx.db
    .insertInto("messages")
    .values({ ...input, ...content, sentBy, createdAt: instantNow(ctx) })
    .onConflict((repeat) => repeat.column("id").doNothing())
    .execute();
  const sent = await ctx.db
    .selectFrom("messages")
    .selectAll()
    .where("id", "=", input.id)
    .executeTakeFirstOrThrow();
  requireSameContent(sent, content);
  return sent;
}
