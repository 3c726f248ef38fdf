import type { Language } from "core/language";
import { formatPlate } from "core/plate";
import type { Slot } from "core/time";
import { v7 as newId } from "uuid";
import { type Context, instantNow } from "../context";
import { fillIn, serverText } from "../http/text/index";
import { partnerAudience } from "./audiences";

type Kind = keyof (typeof serverText)["en"]["messages"];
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
  const { title, body } = serverText[language].messages[kind];
  return { title: fillIn(title, language, values), body: fillIn(body, language, values) };
}
