import { distanceM } from "core/geo";
import { groupBy } from "core/groupBy";
import { problem } from "core/problem";
import type { SiteInput } from "core/schemas/site";
import { v7 as newId } from "uuid";
import { inChunks } from "../chunks";
import type { Context } from "../context";
import { searchTextOf } from "../db/search";
import type { SiteRow } from "../db/tables/subscriptions";
import type { ReadRow } from "./rows";

/** Two pins for one gate, dropped by hand, differ by less than this. */
const SAME_GATE_M = 50;

export interface SheetSite extends SiteInput {
  isNew: boolean;
}

const siteKeyOf = ({ cells }: ReadRow) => searchTextOf(cells.site ?? "");

/** The site as its first rows and the stored one describe it. Rows that disagree get a problem. */
function siteOf(rows: ReadRow[], stored?: SiteRow): SheetSite | null {
  const withAddress = rows.find(({ place }) => place?.address);
  const withPin = rows.find(({ place }) => place?.pin);
  const address = withAddress?.place?.address ?? stored?.address;
  const pin = withPin?.place?.pin ?? stored;
  const name = stored?.name ?? rows.find(({ place }) => place)?.place?.siteName;
  for (const { place, problems } of rows) {
    if (!place) continue;
    if (!address) problems.address = problem("site_lacks_address");
    else if (place.address && searchTextOf(place.address) !== searchTextOf(address)) {
      problems.address = problem("site_differs", { row: withAddress!.row });
    }
    if (!pin) problems.pin = problem("site_lacks_pin");
    else if (place.pin && distanceM(place.pin, pin) > SAME_GATE_M) {
      problems.pin = problem("site_differs", { row: withPin!.row });
    }
  }
  if (!name || !address || !pin) return null;
  return { id: stored?.id ?? newId(), name, address, lat: pin.lat, lng: pin.lng, isNew: !stored };
}

/** Gives a function from a row to its site, if it names one that has an address and a pin. */
export async function siteFinder(ctx: Context, rows: ReadRow[]) {
  const named = groupBy(rows, siteKeyOf);
  named.delete("");
  const stored = await inChunks([...named.keys()], (keys) =>
    ctx.db.selectFrom("sites").selectAll().where("searchText", "in", keys).execute(),
  );
  const storedAs = new Map(stored.map((site) => [site.searchText, site]));
  const sites = new Map<ReadRow, SheetSite | null>();
  for (const [key, own] of named) {
    const site = siteOf(own, storedAs.get(key));
    for (const row of own) sites.set(row, site);
  }
  return (row: ReadRow) => sites.get(row);
}
