import { readFileSync } from "node:fs";
import { addDays } from "core/time";
import { expect, test } from "vitest";
import { balanceOf, company, dump, filesIn, northOfHome } from "../testing/fixtures";
import { regularCar, subscribe } from "../testing/subscriptions";

const ZUBIN = {
  customerName: "Zubin Wadia",
  customerPhone: "+919876501234",
  plate: "MH09ZW4321",
  carModel: "Padmini",
  address: "7 Quince Lane",
  notes: "Zubin's gate",
  ...northOfHome(77),
};
const TRACES = new RegExp(`zubin|9876501234|zw ?4321|padmini|quince|${ZUBIN.lat}`, "i");

test("erasure waits for subscriptions, bookings and pay, and then leaves no trace but the pay", async () => {
  const { server, staff, partner, photoFiles, dataDir } = await company();
  const neighbour = await subscribe(server);
  const car = await regularCar(server, partner, ZUBIN);
  const single = await server.booking({ ...ZUBIN, date: addDays(server.today(), 5) });
  const erase = `POST /staff/customers/${car.id}/erase`;
  const waitingFor = async () => (await staff.ok(`GET /staff/customers/${single.id}`)).waitingFor;

  const job = server.drive(
    partner,
    (await partner.all("/jobs")).find(({ date }) => date === server.today()),
  );
  await job.start(ZUBIN);
  await job.send({ type: "note", text: "Zubin was home" });
  await job.send({ type: "report", reason: "Zubin has no water" });
  await job.complete({ at: northOfHome(900) });
  expect(await waitingFor()).toEqual(["subscriptions", "bookings", "pay"]);
  expect(await staff.outcome(erase)).toBe("422 erasure_waits");

  await staff.ok(`POST /staff/subscriptions/${car.id}/stop`, { lastDate: server.today() });
  await staff.ok(`POST /staff/bookings/${single.id}/cancel`, { reason: "Zubin has moved" });
  expect(await waitingFor()).toEqual(["pay"]);
  await staff.ok(`POST /staff/flags/${job.assignmentId}/deduct`, {
    amountPaise: 3_00,
    note: "Zubin complained",
  });
  expect(photoFiles()).toHaveLength(4);

  for (let n = 0; n < 2; n++) expect(await staff.ok(erase)).toMatchObject({ customerPhone: "" });
  expect(JSON.stringify(await dump(server)).match(TRACES)).toBeNull();
  expect(photoFiles()).toEqual([]);
  expect(await balanceOf(partner)).toBe(15_00);
  expect(await partner.all("/regular-cars")).toEqual([]);
  expect(await staff.all("/staff/subscriptions")).toMatchObject([
    { id: neighbour.id, customerName: "Asha Rao" },
  ]);
  expect(await staff.outcome(`PATCH /staff/subscriptions/${car.id}`, { endDate: null })).toBe(
    "422 customer_erased",
  );

  await server.close();
  for (const file of filesIn(dataDir))
    expect(readFileSync(file, "latin1").match(TRACES)).toBeNull();
});
