import { randomUUID } from "node:crypto";
import { STARTER_PACKAGES } from "core/starterPackages";
import { addDays, startOf } from "core/time";
import { makeDueBookings } from "../subscriptions/due";
import { HOME } from "./harness";

let made = 0;

export const siteInput = (details = {}) => ({
  id: randomUUID(),
  name: `Sample Towers ${++made}`,
  address: "1 Sample Road",
  ...HOME,
  ...details,
});

/** The body of a daily clean at HOME, from 5 to 9 am, from today. Each has a plate of its own. */
export const subscriptionInput = (server, details = {}) => ({
  id: randomUUID(),
  customerName: "Asha Rao",
  customerPhone: "+919812345678",
  carMake: "Tata",
  carModel: "Nexon",
  plate: `KA02CD${1000 + ++made}`,
  packageId: STARTER_PACKAGES[0].id,
  weekdays: [1, 2, 3, 4, 5, 6, 7],
  windowStart: "05:00",
  windowEnd: "09:00",
  payoutAmountPaise: 18_00,
  startDate: server.today(),
  ...(!details.siteId && { address: "12 Test Street", ...HOME }),
  ...details,
});

export const subscribe = async (server, details) =>
  (await server.staff()).ok("POST /staff/subscriptions", subscriptionInput(server, details));

export async function acceptProposed(partner) {
  const proposed = (await partner.all("/regular-cars")).filter((car) => car.status === "proposed");
  const subscriptionIds = proposed.map(({ subscriptionId }) => subscriptionId);
  return partner.ok("POST /regular-cars", { subscriptionIds, accept: true });
}

/** A subscription that `partner` has accepted. */
export async function regularCar(server, partner, details) {
  const { id } = await subscribe(server, { partnerId: partner.id, ...details });
  await partner.ok("POST /regular-cars", { subscriptionIds: [id], accept: true });
  return (await server.staff()).ok(`GET /staff/subscriptions/${id}`);
}

/** Its stored bookings, by date. */
export const bookingsOf = (server, { id }) =>
  server.ctx.db
    .selectFrom("bookings")
    .selectAll()
    .where("subscriptionId", "=", id)
    .orderBy("date")
    .execute();

/** Moves a manual clock to just after midnight, and makes what has come due. */
export async function nextDay(server) {
  server.clock.set(startOf(addDays(server.today(), 1), "00:10"));
  await makeDueBookings(server.ctx);
}
