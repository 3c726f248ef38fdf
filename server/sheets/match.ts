import { groupBy } from "core/groupBy";
import { problem } from "core/problem";
import { endsBefore, firstSharedDate } from "core/subscription/dates";
import { changesOf, type Terms } from "core/subscription/terms";
import { dateOf, type LocalDate } from "core/time";
import type { Context } from "../context";
import { searchTextOf } from "../db/search";
import { type StoredSubscription, subscriptionsWith } from "../subscriptions/store";
import { clashOf } from "../subscriptions/terms";
import { type Entry, hasProblems } from "./entries";
import { CAR_COLUMNS } from "./rows";

/** What a row would do. With nothing `stored`, it is a new subscription. */
export interface Match {
  entry: Entry;
  stored?: StoredSubscription;
  changes: Partial<Terms>;
}

/** A column that the sheet lacks changes nothing, and neither does a blank partner. */
function changesFrom({ terms, source }: Entry, stored: StoredSubscription): Partial<Terms> {
  const changes = changesOf<Terms>(stored, terms);
  for (const name of ["carColour", "bay", "notes", "endDate"] as const) {
    if (!(CAR_COLUMNS[name] in source.cells)) delete changes[name];
  }
  if (!terms.partnerId) delete changes.partnerId;
  return changes;
}

function matchOne(entry: Entry, samePlate: StoredSubscription[], today: LocalDate): Match {
  const { terms, source } = entry;
  const known = samePlate.filter(({ packageId }) => packageId === terms.packageId);
  const live = known.filter(({ stopped }) => !stopped);
  const stored =
    live.find((each) => firstSharedDate(each, terms, today)) ??
    live.sort((a, b) => b.startDate.localeCompare(a.startDate))[0];
  if (stored) {
    const changes = changesFrom(entry, stored);
    const isRedated = "weekdays" in changes || "startDate" in changes || "endDate" in changes;
    const clash = isRedated && clashOf({ ...stored, ...changes }, known, today);
    if (clash) source.problems.plate = clash;
    return { entry, stored, changes };
  }
  if (known.length > 0) source.problems.plate = problem("matches_stopped");
  else if (entry.isRetired) source.problems.package = problem("package_retired");
  else if (endsBefore(terms, today)) source.problems.end = problem("date_in_past");
  return { entry, changes: {} };
}

/** Rows match on plate and package. One that cannot be stored is left out, with a problem. */
export async function matchEntries(ctx: Context, entries: Entry[]): Promise<Match[]> {
  const plates = entries.map(({ terms }) => terms.plate);
  const stored = groupBy(await subscriptionsWith(ctx, "plate", plates), ({ plate }) => plate);
  return entries
    .map((entry) => matchOne(entry, stored.get(entry.terms.plate) ?? [], dateOf(ctx.now())))
    .filter(({ entry }) => !hasProblems(entry.source));
}

const spotOf = ({ customerPhone, siteId, bay, packageId }: Terms) =>
  [customerPhone, siteId, searchTextOf(bay ?? ""), packageId].join();

/** Leaves out a new plate that stands where a running one does: it is likely that plate, corrected. */
export async function withoutTwins(ctx: Context, matches: Match[], platesInSheet: Set<string>) {
  const added = matches.filter(({ stored }) => !stored).map(({ entry }) => entry);
  const phones = added.map(({ terms }) => terms.customerPhone);
  const running = (await subscriptionsWith(ctx, "customerPhone", phones)).filter(
    (each) =>
      !endsBefore(each, dateOf(ctx.now())) &&
      !each.stopped &&
      // Without bays, two plates in one sheet are a household's two cars.
      (each.bay !== null || !platesInSheet.has(each.plate)),
  );
  const plateAt = new Map(running.map((each) => [spotOf(each), each.plate]));
  for (const { terms, source } of added) {
    const plate = plateAt.get(spotOf(terms));
    if (plate) source.problems.plate = problem("plate_has_twin", { plate });
  }
  return matches.filter(({ entry }) => !hasProblems(entry.source));
}

export const isUpdate = ({ changes }: Match): boolean => Object.keys(changes).length > 0;
