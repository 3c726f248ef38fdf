import type { Language } from "core/language";
import { addDays, dateOf } from "core/time";
import { dropUnusedCustomers } from "../bookings/customers";
import { withBookings } from "../bookings/lock";
import { inChunks } from "../chunks";
import type { Context } from "../context";
import { say } from "../http/text";
import { againstRule } from "../refusal";
import { withSubscriptionsLock } from "../subscriptions/lock";
import { updateSubscription } from "../subscriptions/store";
import { type CustomerRecords, customerRecords, erasureOf } from "./records";
import { eraseFromJob, eraseFromMessages, eraseNotes } from "./traces";

/** A pin of 0, 0 is read as unknown. */
const NOBODY = {
  customerName: "",
  customerPhone: "",
  address: "",
  lat: 0,
  lng: 0,
  siteId: null,
  siteName: null,
  bay: null,
  carMake: "",
  carModel: "",
  carColour: null,
  plate: "",
  notes: null,
};

const partnersIn = ({ subscriptions, assignments }: CustomerRecords) => [
  ...new Set([...subscriptions, ...assignments].flatMap(({ partnerId }) => partnerId ?? [])),
];

async function erase(tx: Context, records: CustomerRecords) {
  const { subscriptions, bookings, assignments } = records;
  const bookingIds = bookings.map(({ id }) => id);
  const yesterday = addDays(dateOf(tx.now()), -1);
  for (const subscription of subscriptions) {
    const endDate = [subscription.endDate!, yesterday].sort()[0]!;
    await updateSubscription(tx, {
      ...subscription,
      ...NOBODY,
      endDate,
      rev: subscription.rev + 1,
    });
  }
  await inChunks(bookingIds, (ids) =>
    tx.db
      .updateTable("bookings")
      .set({ ...NOBODY, searchText: "", cancelReason: null })
      .where("id", "in", ids)
      .execute(),
  );
  await dropUnusedCustomers(
    tx,
    bookings.map(({ searchText }) => searchText),
  );

  const partnerIds = partnersIn(records);
  if (partnerIds.length === 0) return;
  await inChunks(bookingIds, (ids) => eraseNotes(tx, partnerIds, ids));
  for (const plate of erasureOf(tx, records).plates) await eraseFromMessages(tx, partnerIds, plate);
  for (const { id } of assignments) await eraseFromJob(tx, id);
}

/** Erases a customer's details, cars and photos. Dates, packages and the partners' pay stay. */
export const eraseCustomer = (ctx: Context, recordId: string, language: Language) =>
  ctx.wipeRemnants((db) =>
    withSubscriptionsLock({ ...ctx, db }, async (tx) => {
      const seen = await customerRecords(tx, recordId);
      const bookingIds = seen.bookings.map(({ id }) => id);
      await withBookings(tx, bookingIds, partnersIn(seen), async () => {
        const records = await customerRecords(tx, recordId);
        const causes = erasureOf(tx, records).waitingFor.map((blocker) =>
          say(language, `staff:eraseCustomer.waitsFor.${blocker}`),
        );
        if (causes.length > 0) throw againstRule("erasure_waits", { causes: causes.join(" ") });
        await erase(tx, records);
      });
    }),
  );
