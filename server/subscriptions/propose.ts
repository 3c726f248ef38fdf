import type { Proposal } from "core/schemas/subscription";
import { endsBefore } from "core/subscription/dates";
import { dateOf } from "core/time";
import type { Context } from "../context";
import { canWork } from "../partners/view";
import { againstRule, fieldAgainstRule, found, requireAsSeen } from "../refusal";
import { withSubscriptions } from "./lock";
import { tellPartners } from "./news";
import { changesAnything, saveChanges } from "./save";
import { withTerms } from "./terms";

export const proposeCars = (ctx: Context, { subscriptionIds, partnerId, seenRevs }: Proposal) =>
  withSubscriptions(ctx, subscriptionIds, [partnerId], async (tx, locked) => {
    if (partnerId && !canWork(locked.partners.find(({ id }) => id === partnerId))) {
      throw fieldAgainstRule("partnerId", "not_approved");
    }
    const changes = locked.subscriptions.map((before) => {
      if (endsBefore(before, dateOf(tx.now()))) throw againstRule("subscription_ended");
      const change = { before, after: withTerms(before, { partnerId }, dateOf(tx.now())) };
      if (changesAnything(change))
        requireAsSeen(seenRevs?.[subscriptionIds.indexOf(before.id)], before.rev);
      return change;
    });
    found(changes.length === new Set(subscriptionIds).size);
    await tellPartners(tx, await saveChanges(tx, changes, locked.bookings));
  });
