import { type Problem, problem } from "core/problem";
import type { SubscriptionEdit } from "core/schemas/subscription";
import { endsBefore, firstSharedDate, nextDate } from "core/subscription/dates";
import {
  changesOf,
  isWithPartner,
  needsAskingAgain,
  RENEWAL_DAYS,
  type Terms,
} from "core/subscription/terms";
import { addDays, dateOf, type LocalDate } from "core/time";
import { typeDate } from "core/typed/date";
import type { Context } from "../context";
import type { PartnerRow } from "../db/tables";
import { choosablePackage } from "../packages/packages";
import { canWork } from "../partners/view";
import { badInput, fieldAgainstRule } from "../refusal";
import { type StoredSubscription, subscriptionsWith } from "./store";

type Place = Pick<Terms, "siteId" | "siteName" | "address" | "lat" | "lng">;
type GivenPlace = Pick<SubscriptionEdit, "siteId" | "address" | "lat" | "lng">;

/** A site's address and pin, or else the ones given. */
export async function placeFor(tx: Context, given: GivenPlace): Promise<Place> {
  const { siteId, address, lat, lng } = given;
  if (siteId) {
    const site = await tx.db
      .selectFrom("sites")
      .select(["name as siteName", "address", "lat", "lng"])
      .where("id", "=", siteId)
      .executeTakeFirst();
    if (!site) throw badInput({ siteId: problem("unknown_site") });
    return { siteId, ...site };
  }
  if (address === undefined) throw badInput({ address: problem("site_or_address") });
  if (lat === undefined) throw badInput({ lat: problem("required") });
  if (lng === undefined) throw badInput({ lng: problem("required") });
  return { siteId: null, siteName: null, address, lat, lng };
}

export const inWeekOrder = (weekdays: number[]) => [...new Set(weekdays)].sort();

/** What is wrong with the days and times taken together, by the field to correct. */
export function scheduleProblem(terms: Terms): [keyof Terms, Problem] | null {
  const { windowStart, windowEnd, startDate, endDate } = terms;
  if (windowEnd <= windowStart) return ["windowEnd", problem("window_ends_first")];
  if (endDate === null) return null;
  if (endDate < startDate) return ["endDate", problem("dates_reversed")];
  return nextDate(terms, startDate) ? null : ["endDate", problem("no_dates")];
}

/** Why the subscription cannot stand beside the others, if it cannot. */
export function clashOf(
  subscription: StoredSubscription,
  others: StoredSubscription[],
  today: LocalDate,
): Problem | null {
  const { id, plate, packageId } = subscription;
  const date = others
    .filter((other) => other.id !== id && other.plate === plate && other.packageId === packageId)
    .map((other) => firstSharedDate(subscription, other, today))
    .find(Boolean);
  return date ? problem("already_subscribed", { date: typeDate(date) }) : null;
}

/** Checks what `changes` bear on. `partners` must hold a newly named one, locked. */
export async function requireValidTerms(
  tx: Context,
  subscription: StoredSubscription,
  changes: Partial<Terms>,
  partners: PartnerRow[],
): Promise<void> {
  const changed = (...names: (keyof Terms)[]) => names.some((name) => name in changes);
  const wrong = scheduleProblem(subscription);
  if (wrong && changed("windowStart", "windowEnd", "weekdays", "startDate", "endDate")) {
    throw badInput({ [wrong[0]]: wrong[1] });
  }
  if (changes.packageId) await choosablePackage(tx, changes.packageId);
  if (changes.partnerId && !canWork(partners.find(({ id }) => id === changes.partnerId))) {
    throw fieldAgainstRule("partnerId", "not_approved");
  }
  if (!changed("plate", "packageId", "weekdays", "startDate", "endDate")) return;
  const others = await subscriptionsWith(tx, "plate", [subscription.plate]);
  const clash = clashOf(subscription, others, dateOf(tx.now()));
  if (clash) throw fieldAgainstRule("plate", clash.code, clash.values);
}

/** The subscription with these terms. Naming a partner who has said no asks them again. */
export function withTerms(
  before: StoredSubscription,
  terms: Partial<Terms>,
  today: LocalDate,
): StoredSubscription {
  const changes = changesOf<Terms>(before, terms);
  const after = { ...before, ...changes };
  if ("endDate" in changes) after.stopped = false;
  if ("windowStart" in changes || "windowEnd" in changes) after.keepsSlot = false;
  const isRestarted = "endDate" in changes && endsBefore(before, addDays(today, -RENEWAL_DAYS));
  const isAsked = isWithPartner(before)
    ? "partnerId" in changes || isRestarted || needsAskingAgain(before, after)
    : Boolean(terms.partnerId);
  if (!after.partnerId) after.partnerAnswer = null;
  else if (isAsked) after.partnerAnswer = "proposed";
  return after;
}
