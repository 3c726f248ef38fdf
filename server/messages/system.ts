import { groupBy } from "core/groupBy";
import { isUnfinished, type JobProgress } from "core/job/progress";
import { formatPlate } from "core/plate";
import { addDays, bySlot, dateOf, type Slot, startOf, toInstant } from "core/time";
import { v7 as newId } from "uuid";
import { inChunks } from "../chunks";
import { type Context, instantNow, inTransaction } from "../context";
import { lockPartners } from "../db/locks";
import { partnerAudience } from "./audiences";
import { deliver } from "./delivery";
import type { Kind, Template, Values } from "./template";

const PLATES_NAMED = 3;

interface ToldJob extends Slot {
  id: string;
  partnerId: string;
  plate: string;
  progress: JobProgress;
}

interface Outgoing {
  partnerId: string;
  template: Template;
  urgent?: boolean;
}

async function sendChunk(tx: Context, outgoing: Outgoing[]) {
  const byId = new Map(outgoing.map((message) => [message.partnerId, message]));
  const partners = await lockPartners(tx.db, [...byId.keys()]);
  const messages = partners
    .filter(({ deletedAt }) => !deletedAt)
    .map((partner) => ({ id: newId(), partner, ...byId.get(partner.id)! }));
  if (messages.length === 0) return [];
  const createdAt = instantNow(tx);
  const rows = messages.map(({ id, partnerId, template, urgent }) => ({
    id,
    audience: partnerAudience(partnerId),
    title: "",
    body: "",
    template: JSON.stringify(template),
    urgent: urgent ? (1 as const) : (0 as const),
    createdAt,
  }));
  await tx.db.insertInto("messages").values(rows).execute();
  const midnight = toInstant(startOf(addDays(dateOf(tx.now()), 1)));
  return deliver(
    tx,
    messages.map(({ id, partner, urgent }) => ({
      partner,
      own: { messageId: id, bannerUntil: urgent ? midnight : null },
    })),
  );
}

/** Sends any number of partners one message each. */
export async function tellEach(ctx: Context, outgoing: Outgoing[]): Promise<void> {
  await inTransaction(ctx, (tx) => inChunks(outgoing, (chunk) => sendChunk(tx, chunk)));
}

export const tellPartner = (
  tx: Context,
  partnerId: string,
  kind: Kind,
  values: Values = {},
  dates?: Template["dates"],
) => tellEach(tx, [{ partnerId, template: { kind, values, dates } }]);

/** What a text may print about its jobs: `count`, `plate`, `date`, and the first one's `time`. */
function describe(jobs: ToldJob[], kind: Kind, values: Values): Template {
  const sorted = [...jobs].sort(bySlot);
  const plates = [...new Set(sorted.map(({ plate }) => formatPlate(plate)))];
  const plate = plates.slice(0, PLATES_NAMED).join(", ") + (plates[PLATES_NAMED] ? ", …" : "");
  return {
    kind,
    values: { count: jobs.length, plate, time: sorted[0]!.slotStart, ...values },
    dates: [sorted[0]!.date, sorted.at(-1)!.date],
  };
}

const byPartner = <Job extends ToldJob>(jobs: Job[]) => groupBy(jobs, (job) => job.partnerId);

/** Tells each partner once of a change to their jobs, which are given as they are after it. */
export async function tellAboutJobs(tx: Context, jobs: ToldJob[], kind: Kind, values: Values = {}) {
  for (const [partnerId, own] of byPartner(jobs)) {
    const todays = own.filter(({ date }) => date === dateOf(tx.now()));
    const assignmentIds = todays.filter((job) => isUnfinished(job.progress)).map(({ id }) => id);
    const template = { ...describe(own, kind, values), assignmentIds };
    await tellEach(tx, [{ partnerId, template, urgent: todays.length > 0 }]);
  }
}

/** Tells each partner once about the pay for their jobs, which is never urgent. */
export async function tellAboutPay<Job extends ToldJob>(
  tx: Context,
  jobs: Job[],
  kind: Kind,
  valuesOf: (own: Job[]) => Values,
) {
  for (const [partnerId, own] of byPartner(jobs)) {
    await tellEach(tx, [{ partnerId, template: describe(own, kind, valuesOf(own)) }]);
  }
}
