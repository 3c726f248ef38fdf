import { MINUTE_MS } from "core/time";
import { expect, test } from "vitest";
import { company, HOME, northOfHome } from "../testing/fixtures";

const slot = (slotStart, slotEnd) => ({ slotStart, slotEnd });
const order = async (partner) =>
  (await partner.ok("GET /route")).stops.map((stop) => stop.bookingId);

test("a ping from an hour ago is not taken for where the partner is", async () => {
  const { server, partner, clock } = await company();
  const job = await server.job(partner, { ...northOfHome(300), ...slot("08:00", "08:30") });
  const read = () => partner.ok(`GET /route?bookingId=${job.id}`);
  expect(await read()).toMatchObject({ from: HOME, direct: { distanceKm: 0.3 } });
  clock.advance(60 * MINUTE_MS);
  expect(await read()).toMatchObject({ from: null, direct: null, stops: [{ distanceKm: null }] });
});

test("a car that is not there is no stop", async () => {
  const { server, partner } = await company();
  const missing = await server.job(partner, slot("06:00", "06:30"));
  const other = await server.job(partner, { ...northOfHome(1000), ...slot("06:30", "07:00") });
  await missing.send({ type: "report", preset: "car_missing", cannotDo: true });
  expect(await order(partner)).toEqual([other.id]);
});

test("a round that has been begun is finished first, even where that misses a slot", async () => {
  const { server, partner } = await company();
  const first = await server.job(partner, slot("06:00", "06:12"));
  const second = await server.job(partner, slot("06:12", "06:24"));
  const elsewhere = await server.job(partner, { ...northOfHome(1000), ...slot("06:24", "06:45") });
  await first.perform();
  expect(await order(partner)).toEqual([second.id, elsewhere.id]);
});
