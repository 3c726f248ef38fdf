import { problem } from "core/problem";
import type { SubscriptionInput } from "core/schemas/subscription";
import { endsBefore } from "core/subscription/dates";
import { changesOf, type Terms } from "core/subscription/terms";
import { dateOf } from "core/time";
import type { Context } from "../context";
import { againstRule, badInput } from "../refusal";
import { bookDueDates } from "./book";
import { withSubscriptions } from "./lock";
import { aboutCar, tellPartners } from "./news";
import { insertSubscriptions, newSubscription } from "./store";
import { inWeekOrder, placeFor, requireValidTerms } from "./terms";

async function termsOf(tx: Context, { id, ...input }: SubscriptionInput): Promise<Terms> {
  return {
    ...input,
    ...(await placeFor(tx, input)),
    weekdays: inWeekOrder(input.weekdays),
    carColour: input.carColour ?? null,
    bay: input.bay ?? null,
    notes: input.notes ?? null,
    endDate: input.endDate ?? null,
    partnerId: input.partnerId ?? null,
  };
}

export const createSubscription = (ctx: Context, input: SubscriptionInput, createdBy: string) =>
  withSubscriptions(ctx, [input.id], [input.partnerId], async (tx, { subscriptions, partners }) => {
    const terms = await termsOf(tx, input);
    const [stored] = subscriptions;
    if (stored) {
      if (Object.keys(changesOf<Terms>(stored, terms)).length > 0) throw againstRule("id_in_use");
      return;
    }
    const subscription = newSubscription(tx, input.id, terms, createdBy);
    await requireValidTerms(tx, subscription, terms, partners);
    if (endsBefore(terms, dateOf(tx.now()))) throw badInput({ endDate: problem("date_in_past") });
    await insertSubscriptions(tx, [subscription]);
    await bookDueDates(tx, [subscription]);
    await tellPartners(tx, aboutCar(tx, "cars_proposed", subscription));
  });
