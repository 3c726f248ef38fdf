import type { Language } from "core/language";
import type { Text } from "core/locales/index";
import { formatPlate } from "core/plate";
import type { Slot } from "core/time";
import { v7 as newId } from "uuid";
import { type Context, instantNow } from "../context";
import { say } from "../http/text";
import { partnerAudience } from "./audiences";

type Kind = keyof Text["messages"];
type Values = Record<string, string>;

/** These change where the partner should go next, so they show a banner. */
const URGENT: Kind[] = ["assigned", "reassigned", "staff_cancelled"];

export const tellPartner = (tx: Context, partnerId: string, kind: Kind, values: Values) =>
  tx.db
    .insertInto("messages")
    .values({
      id: newId(),
      audience: partnerAudience(partnerId),
      title: "",
      body: "",
      template: JSON.stringify({ kind, values }),
      urgent: URGENT.includes(kind) ? 1 : 0,
      createdAt: instantNow(tx),
    })
    .execute();

export const tellAboutJob = (
  tx: Context,
  job: Slot & { partnerId: string; plate: string },
  kind: Kind,
  values: Values = {},
) =>
  tellPartner(tx, job.partnerId, kind, {
    plate: formatPlate(job.plate),
    date: job.date.split("-").reverse().join("/"),
    time: job.slotStart,
    ...values,
  });

export function wordTemplate(template: string, language: Language) {
  const { kind, values } = JSON.parse(template) as { kind: Kind; values: Values };
  const word = (part: "title" | "body") => say(language, `messages:${kind}.${part}`, values);
  return { title: word("title"), body: word("body") };
}
