import { LANGUAGES } from "core/language";
import { problem } from "core/problem";
import { starterText } from "core/starterPackages";
import type { Terms } from "core/subscription/terms";
import { inChunks } from "../chunks";
import type { Context } from "../context";
import { searchTextOf } from "../db/search";
import { canWork } from "../partners/view";
import { inBatches } from "../subscriptions/batches";
import { scheduleProblem } from "../subscriptions/terms";
import type { ReadRow } from "./rows";
import { type SheetSite, siteFinder } from "./sites";

/** A row as a subscription's terms. */
export interface Entry {
  source: ReadRow;
  terms: Terms;
  site?: SheetSite;
  isRetired: boolean;
}

export const hasProblems = ({ problems }: ReadRow): boolean => Object.keys(problems).length > 0;

async function packageFinder(ctx: Context) {
  const packages = await ctx.db
    .selectFrom("packages")
    .selectAll()
    .orderBy("retired", "desc")
    .execute();
  const byName = new Map(
    packages.flatMap((each) =>
      LANGUAGES.map((language) => [searchTextOf(starterText(each.name, language)), each] as const),
    ),
  );
  const names = packages.filter(({ retired }) => !retired).map(({ name }) => name);
  return {
    named: (name: string) => byName.get(searchTextOf(name)),
    unknown: problem("package_not_named", { names: names.join(", ") }),
  };
}

async function partnersByPhone(ctx: Context, rows: ReadRow[]) {
  const phones = new Set(rows.flatMap(({ car }) => car?.partnerPhone ?? []));
  const partners = await inChunks([...phones], (chunk) =>
    ctx.db
      .selectFrom("credentials")
      .innerJoin("partners", "partners.id", "credentials.partnerId")
      .select(["id", "role", "status", "credentials.phone"])
      .where("credentials.phone", "in", chunk)
      .execute(),
  );
  return new Map(partners.map((partner) => [partner.phone, partner]));
}

function placeOf({ place, problems }: ReadRow, site: SheetSite | null | undefined) {
  if (site) {
    const { id: siteId, name: siteName, address, lat, lng } = site;
    return { siteId, siteName, address, lat, lng };
  }
  if (site === null || !place) return null;
  const { address, pin } = place;
  if (!address) problems.address = problem("site_or_address");
  else if (!pin) problems.pin = problem("required");
  return address && pin ? { siteId: null, siteName: null, address, ...pin } : null;
}

/** Finds what each row names. A row that gives no entry is left with a problem. */
export async function entriesOf(ctx: Context, rows: ReadRow[]): Promise<Entry[]> {
  const siteOf = await siteFinder(ctx, rows);
  const packages = await packageFinder(ctx);
  const partners = await partnersByPhone(ctx, rows);
  const firstRows = new Map<string, number>();
  const entries: Entry[] = [];

  function add(source: ReadRow) {
    const { row, car, problems } = source;
    const site = siteOf(source);
    const place = placeOf(source, site);
    if (!car) return;
    const { packageName, partnerPhone, window, ...details } = car;
    const chosen = packages.named(packageName);
    const partner = partnerPhone ? partners.get(partnerPhone) : undefined;
    if (partnerPhone && !canWork(partner)) {
      problems.partner = problem(partner ? "not_approved" : "partner_not_found");
    }
    if (!chosen) problems.package = packages.unknown;
    if (!chosen || !place) return;

    const key = `${car.plate} ${chosen.id}`;
    if (firstRows.has(key)) problems.plate = problem("row_repeats", { row: firstRows.get(key)! });
    else firstRows.set(key, row);
    const terms: Terms = {
      ...details,
      ...window,
      ...place,
      packageId: chosen.id,
      carColour: car.carColour ?? null,
      bay: car.bay ?? null,
      notes: car.notes ?? null,
      endDate: car.endDate ?? null,
      partnerId: partner?.id ?? null,
    };
    const wrong = scheduleProblem(terms);
    if (wrong) problems.end = wrong[1];
    if (hasProblems(source)) return;
    entries.push({ source, terms, site: site ?? undefined, isRetired: chosen.retired === 1 });
  }
  await inBatches(rows, (batch) => batch.forEach(add));
  return entries;
}
