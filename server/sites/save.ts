import { problem } from "core/problem";
import type { SiteInput } from "core/schemas/site";
import { changesOf } from "core/subscription/terms";
import { type Context, instantNow } from "../context";
import { searchTextOf } from "../db/search";
import { badInput, fieldAgainstRule, requireAsSeen } from "../refusal";
import { saveChanges } from "../subscriptions/save";
import { withSubscriptionsLock, withSubscriptions } from "../subscriptions/lock";
import type { News } from "../subscriptions/news";

async function carryToCars(tx: Context, { id, name, address, lat, lng }: SiteInput) {
  const cars = await tx.db
    .selectFrom("subscriptions")
    .select("id")
    .where("siteId", "=", id)
    .execute();
  const ids = cars.map((car) => car.id);
  return withSubscriptions(tx, ids, [], (_, { subscriptions, bookings }) => {
    const place = { siteName: name, address, lat, lng };
    const changes = subscriptions.map((before) => ({ before, after: { ...before, ...place } }));
    return saveChanges(tx, changes, bookings);
  });
}

/** Creates a site, or rewrites it along with its cars. Gives what partners should be told. */
export const saveSite = (ctx: Context, input: SiteInput): Promise<News[]> =>
  withSubscriptionsLock(ctx, async (tx) => {
    const { id, seenRev, ...details } = input;
    const content = { ...details, searchText: searchTextOf(details.name) };
    if (!content.searchText) throw badInput({ name: problem("site_unnamed") });
    const sites = tx.db.selectFrom("sites").selectAll();
    const namesake = await sites.where("searchText", "=", content.searchText).executeTakeFirst();
    if (namesake && namesake.id !== id) throw fieldAgainstRule("name", "site_name_taken");

    const stored = await sites.where("id", "=", id).executeTakeFirst();
    if (!stored) {
      const site = { id, ...content, rev: 1, createdAt: instantNow(tx) };
      await tx.db.insertInto("sites").values(site).execute();
      return [];
    }
    if (Object.keys(changesOf(stored, content)).length === 0) return [];
    requireAsSeen(seenRev, stored.rev);
    const rewritten = { ...content, rev: stored.rev + 1 };
    await tx.db.updateTable("sites").set(rewritten).where("id", "=", id).execute();
    return carryToCars(tx, input);
  });
