import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { company, tally, times } from "../testing/fixtures";

const SAVE = "POST /staff/packages";
const quick = (more) => ({ id: randomUUID(), name: "Quick", checklist: ["Dust"], ...more });

test("a package takes 12 minutes unless told, and a rewrite that does not say keeps its length", async () => {
  const { staff } = await company();
  const input = quick();
  expect(await staff.ok(SAVE, input)).toEqual({ ...input, minutes: 12, retired: false });
  await staff.ok(SAVE, { ...input, minutes: 30, retired: true });
  expect(await staff.ok(SAVE, input)).toMatchObject({ minutes: 30, retired: true });
});

test("of packages with one name, however it is written, only one is stored, also when they race", async () => {
  const { staff } = await company();
  const names = ["Quick wipe", "QUICK  wipe", "quick wipe ", "Quick-wipe"];
  const outcomes = await times(4, (n) => staff.outcome(SAVE, quick({ name: names[n] })));
  expect(tally(outcomes)).toEqual({ 200: 1, "422 package_name_taken": 3 });
});

test("a retired package cannot be chosen, and its bookings go on", async () => {
  const { server, staff, partner } = await company();
  const { id: packageId, ...content } = await staff.ok(SAVE, quick());
  const { id } = await server.booking({ packageId });
  await staff.ok(SAVE, { id: packageId, ...content, retired: true });
  const { body } = await staff.call("POST /staff/bookings", server.bookingInput({ packageId }));
  expect(body.fields).toEqual({ packageId: expect.stringContaining("retired") });
  await staff.ok(`PATCH /staff/bookings/${id}`, { packageId, bay: "A1" });
  expect(await partner.ok(`POST /bookings/${id}/accept`)).toMatchObject({ packageName: "Quick" });
});

test("a package is not rewritten from a screen that a colleague's save has outdated", async () => {
  const { staff } = await company();
  const { id, ...seenPackage } = await staff.ok(SAVE, quick());
  const save = (change) => staff.outcome(SAVE, { id, ...seenPackage, ...change, seenPackage });
  expect([await save({ minutes: 20 }), await save({ minutes: 20 })]).toEqual(["200", "200"]);
  expect(await save({ name: "Quicker" })).toBe("409 changed_meanwhile");
});
