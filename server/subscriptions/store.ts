import type { Pause, Terms } from "core/subscription/terms";
import type { LocalDate } from "core/time";
import type { ExpressionBuilder } from "kysely";
import { v5 as derivedId } from "uuid";
import { inChunks } from "../chunks";
import { type Context, instantNow } from "../context";
import { searchTextOf } from "../db/search";
import type { Tables } from "../db/tables";
import type { SubscriptionRow } from "../db/tables/subscriptions";

type Encoded = "weekdays" | "pauses" | "withheldDates" | "stopped" | "keepsSlot" | "searchText";

/** A subscription's row, with its lists and switches read. */
export interface StoredSubscription extends Omit<SubscriptionRow, Encoded> {
  weekdays: number[];
  pauses: Pause[];
  withheldDates: LocalDate[];
  stopped: boolean;
  keepsSlot: boolean;
}

export function readSubscription<Row extends SubscriptionRow>(row: Row) {
  const { searchText, weekdays, pauses, withheldDates, stopped, keepsSlot, ...plain } = row;
  return {
    weekdays: JSON.parse(weekdays) as number[],
    pauses: JSON.parse(pauses) as Pause[],
    withheldDates: JSON.parse(withheldDates) as LocalDate[],
    stopped: stopped === 1,
    keepsSlot: keepsSlot === 1,
    ...plain,
  };
}

function rowOf(subscription: StoredSubscription): SubscriptionRow {
  const { customerName, plate, customerPhone, siteName, bay } = subscription;
  return {
    ...subscription,
    searchText: searchTextOf(customerName, plate, customerPhone, siteName ?? "", bay ?? ""),
    weekdays: JSON.stringify(subscription.weekdays),
    pauses: JSON.stringify(subscription.pauses),
    withheldDates: JSON.stringify(subscription.withheldDates),
    stopped: subscription.stopped ? 1 : 0,
    keepsSlot: subscription.keepsSlot ? 1 : 0,
  };
}

export const newSubscription = (
  ctx: Context,
  id: string,
  terms: Terms,
  createdBy: string,
): StoredSubscription => ({
  id,
  ...terms,
  rev: 1,
  partnerAnswer: terms.partnerId ? "proposed" : null,
  pauses: [],
  stopped: false,
  keepsSlot: false,
  repeatedFrom: null,
  withheldDates: [],
  madeOn: "",
  createdBy,
  createdAt: instantNow(ctx),
});

/** The subscriptions that have one of these values in the column. */
export async function subscriptionsWith(
  ctx: Context,
  column: "id" | "plate" | "siteId" | "partnerId" | "customerPhone",
  values: string[],
): Promise<StoredSubscription[]> {
  const rows = await inChunks([...new Set(values)], (chunk) =>
    ctx.db.selectFrom("subscriptions").selectAll().where(column, "in", chunk).execute(),
  );
  return rows.map(readSubscription);
}

export const hasNotEnded = (today: LocalDate) => (eb: ExpressionBuilder<Tables, "subscriptions">) =>
  eb("endDate", "is", null).or("endDate", ">=", today);

export const insertSubscriptions = (tx: Context, subscriptions: StoredSubscription[]) =>
  inChunks(subscriptions, (chunk) =>
    tx.db.insertInto("subscriptions").values(chunk.map(rowOf)).execute(),
  );

export async function updateSubscription(tx: Context, subscription: StoredSubscription) {
  const { id, ...columns } = rowOf(subscription);
  await tx.db.updateTable("subscriptions").set(columns).where("id", "=", id).execute();
}

/** Part of the stored format: a date whose booking exists is never made again. */
export const bookingIdOf = ({ id, repeatedFrom }: StoredSubscription, date: LocalDate): string =>
  date === repeatedFrom ? id : derivedId(`${id}/${date}`, derivedId.URL);

/** The partner who takes each date without being asked again, if there is one. */
export const regularPartnerOf = ({ partnerId, partnerAnswer }: StoredSubscription) =>
  partnerAnswer === "accepted" ? partnerId : null;

export const isErased = ({ customerPhone }: StoredSubscription): boolean => customerPhone === "";
