import { problem } from "core/problem";
import { dateOf } from "core/time";
import { v7 as newId } from "uuid";
import { type Context, inTransaction } from "../context";
import { canWork } from "../partners/view";
import { saveSite } from "../sites/save";
import { inBatches } from "../subscriptions/batches";
import { saveChanges } from "../subscriptions/save";
import { makeDueBookings } from "../subscriptions/due";
import { withSubscriptionsLock, withSubscriptions } from "../subscriptions/lock";
import { aboutCar, type News, tellPartners } from "../subscriptions/news";
import { insertSubscriptions, newSubscription } from "../subscriptions/store";
import { withTerms } from "../subscriptions/terms";
import type { Entry } from "./entries";
import { isUpdate, type Match, matchEntries } from "./match";

/** Matches the rows again under the lock, since others may have written since the preview. */
const storeBatch = (ctx: Context, entries: Entry[], createdBy: string): Promise<News[]> =>
  withSubscriptionsLock(ctx, async (tx) => {
    const matches = await matchEntries(tx, entries);
    const ids = matches.flatMap(({ stored }) => stored?.id ?? []);
    const partnerIds = entries.map(({ terms }) => terms.partnerId);
    return withSubscriptions(tx, ids, partnerIds, async (_, locked) => {
      const storable = matches.filter(({ entry: { terms, source } }) => {
        if (!terms.partnerId || canWork(locked.partners.find(({ id }) => id === terms.partnerId))) {
          return true;
        }
        source.problems.partner = problem("not_approved");
        return false;
      });
      const added = storable
        .filter(({ stored }) => !stored)
        .map(({ entry }) => newSubscription(tx, newId(), entry.terms, createdBy));
      const changes = storable.flatMap(({ stored, changes }) => {
        const before = locked.subscriptions.find(({ id }) => id === stored?.id);
        return before ? [{ before, after: withTerms(before, changes, dateOf(tx.now())) }] : [];
      });
      await insertSubscriptions(tx, added);
      return [
        ...added.flatMap((each) => aboutCar(tx, "cars_proposed", each)),
        ...(await saveChanges(tx, changes, locked.bookings)),
      ];
    });
  });

/**
 * Stores the rows a batch at a time, so that other calls are answered. If it is cut short, the same
 * sheet sent again stores the rest.
 */
export async function commitMatches(ctx: Context, matches: Match[], createdBy: string) {
  const entries = matches
    .filter((match) => !match.stored || isUpdate(match))
    .map(({ entry }) => entry);
  const news: News[][] = [];
  try {
    const sites = new Set(entries.flatMap(({ site }) => site ?? []));
    await inBatches([...sites], (batch) =>
      withSubscriptionsLock(ctx, async (tx) => {
        for (const { isNew, ...site } of batch) news.push(await saveSite(tx, site));
      }),
    );
    await inBatches(entries, async (batch) => news.push(await storeBatch(ctx, batch, createdBy)));
  } finally {
    await inTransaction(ctx, (tx) => tellPartners(tx, news.flat()));
  }
  // Last, so that the slots are cut with all of a site's cars in view.
  await makeDueBookings(ctx);
}
