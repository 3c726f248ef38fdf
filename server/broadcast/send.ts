import type { Audience } from "core/api/broadcast";
import { cityKey } from "core/city";
import type { BroadcastInput } from "core/schemas/broadcast";
import { type Context, instantNow, inTransaction } from "../context";
import type { MessageRow } from "../db/tables";
import { cityAudience, EVERYONE } from "../messages/audiences";
import { nextBroadcastSerial } from "../messages/delivery";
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

export const broadcast = (ctx: Context, input: BroadcastInput, sentBy: string) =>
  inTransaction(ctx, async (tx): Promise<MessageRow> => {
    const content = {
      title: input.title,
      body: input.body,
      audience: input.audienceCity ? cityAudience(input.audienceCity) : EVERYONE,
      urgent: input.urgent ? 1 : 0,
    } as const;
    const sent = tx.db.selectFrom("messages").selectAll().where("id", "=", input.id);
    if (!(await sent.executeTakeFirst())) {
      const serial = await nextBroadcastSerial(tx);
      await tx.db
        .insertInto("messages")
        .values({ ...input, ...content, serial, sentBy, createdAt: instantNow(tx) })
        .onConflict((repeat) => repeat.column("id").doNothing())
        .execute();
    }
    const message = await sent.executeTakeFirstOrThrow();
    requireSameContent(message, content);
    return message;
  });
