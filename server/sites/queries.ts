import type { Page } from "core/api/common";
import type { ListedSite, Site } from "core/api/site";
import { LIMITS } from "core/limits";
import { problem } from "core/problem";
import type { SitesQuery } from "core/schemas/site";
import { dateOf } from "core/time";
import { sql } from "kysely";
import type { Context } from "../context";
import { PAGE_AND_ONE } from "../db/paging";
import { matchesSearch } from "../db/search";
import { badInput, found } from "../refusal";
import { hasNotEnded } from "../subscriptions/store";

const selectSites = (ctx: Context) =>
  ctx.db.selectFrom("sites").select(["id", "name", "address", "lat", "lng", "rev"]);

export const readSite = async (ctx: Context, id: string): Promise<Site> =>
  found(await selectSites(ctx).where("id", "=", id).executeTakeFirst());

/** By name. A cursor is the last site's id, since a name may hold any character. */
export async function listSites(
  ctx: Context,
  { search, cursor }: SitesQuery,
): Promise<Page<ListedSite>> {
  const cars = ctx.db
    .selectFrom("subscriptions")
    .select((eb) => eb.fn.countAll<number>().as("count"))
    .where(hasNotEnded(dateOf(ctx.now())))
    .where(sql<boolean>`"siteId" = sites.id`);
  const asked = cars.where("partnerAnswer", "=", "proposed");
  const withoutPartner = cars.where((eb) =>
    eb("partnerAnswer", "is", null).or("partnerAnswer", "not in", ["proposed", "accepted"]),
  );
  let query = selectSites(ctx).select([
    sql<number>`${cars}`.as("cars"),
    sql<number>`${withoutPartner}`.as("carsWithoutPartner"),
    sql<number>`${asked}`.as("carsAsked"),
  ]);
  if (search) query = query.where(matchesSearch("sites.searchText", search));
  if (cursor) {
    const last = ctx.db.selectFrom("sites").select("searchText").where("id", "=", cursor);
    const after = await last.executeTakeFirst();
    if (!after) throw badInput({ cursor: problem("bad_cursor") });
    query = query.where("searchText", ">", after.searchText);
  }
  const rows = await query.orderBy("searchText").limit(PAGE_AND_ONE).execute();
  const items = rows.slice(0, LIMITS.pageItems);
  return { items, next: rows.length > items.length ? items.at(-1)!.id : null };
}
