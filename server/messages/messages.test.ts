import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, SECOND_MS } from "core/time";
import { expect, test } from "vitest";
import { company, times } from "../testing/fixtures";

const message = (details) => [
  "POST /staff/messages",
  { id: randomUUID(), title: "Rain", body: "Start at eight.", urgent: false, ...details },
];

test("an urgent message reaches its city under any name, and is unread until opened", async () => {
  const { server, staff, partner } = await company();
  const elsewhere = await server.partner({ city: "Pune" });
  await server.account();
  expect(await staff.ok("GET /staff/messages/audience?audienceCity=BANGALORE")).toEqual({
    recipients: 1,
  });
  expect(await staff.ok("GET /staff/messages/audience")).toEqual({ recipients: 2 });
  const urgent = message({ urgent: true, audienceCity: " bangalore" });
  const [{ id }] = await times(2, () => staff.ok(...urgent));
  await staff.ok(...message());

  const poll = () => partner.ok("GET /messages?urgentUnread=true");
  for (const page of await times(4, poll))
    expect(page).toMatchObject({ unread: 2, items: [{ id, readAt: null }] });
  expect((await partner.ok(`POST /messages/${id}/read`)).readAt).not.toBeNull();
  expect(await poll()).toEqual({ unread: 1, items: [], next: null });
  expect(await elsewhere.all("/messages")).toHaveLength(1);
  expect(await elsewhere.outcome(`POST /messages/${id}/read`)).toBe("404 not_found");
});

test("a partner sees only what was sent after their approval, newest first", async () => {
  const { server, staff, clock } = await company();
  await staff.ok(...message({ title: "Before" }));
  clock.advance(SECOND_MS);
  const partner = await server.partner();
  for (let n = 0; n < 60; n++) {
    clock.advance(HOUR_MS);
    await staff.ok(...message({ title: String(n) }));
    if (n % 25 === 0) await partner.ok("GET /messages");
  }
  const titles = (await partner.all("/messages")).map(({ title }) => Number(title));
  expect(titles).toEqual(Array.from({ length: 60 }, (_, n) => 59 - n));
});

test.for([DAY_MS, -DAY_MS])("a clock that was %i ms out hides no message", async (stepMs) => {
  const { server, staff, partner, clock } = await company();
  clock.advance(stepMs);
  await staff.ok(...message({ title: "First" }));
  await partner.ok("GET /messages");
  const newcomer = await server.partner();
  clock.advance(-stepMs);
  await staff.ok(...message({ title: "Second" }));
  expect(await partner.all("/messages")).toMatchObject([{ title: "Second" }, { title: "First" }]);
  expect(await newcomer.all("/messages")).toMatchObject([{ title: "Second" }]);
});

test("broadcasts that are sent while a partner polls each arrive once", async () => {
  const { staff, partner } = await company();
  await times(24, (n) => (n % 2 ? staff.ok(...message()) : partner.ok("GET /messages")));
  expect(await partner.all("/messages")).toHaveLength(12);
});

test("a message is read by its id, and only by those it was sent to", async () => {
  const { server, staff, partner } = await company();
  const elsewhere = await server.partner({ city: "Pune" });
  const { id } = await staff.ok(...message({ audienceCity: "Bengaluru" }));
  expect(await partner.ok(`GET /messages/${id}`)).toMatchObject({ title: "Rain", readAt: null });
  expect(await elsewhere.outcome(`GET /messages/${id}`)).toBe("404 not_found");
});

test("a system message comes in the reader's language, with staff's words left as text", async () => {
  const { server, staff, partner } = await company();
  const { id } = await server.job(partner, { plate: "KA01ZZ1" });
  const reason = "{{plate}} $t(core:problems.required) $& <b>";
  await staff.ok(`POST /staff/bookings/${id}/cancel`, { reason });
  const { items } = await partner.ok("GET /messages", undefined, {
    "accept-language": "hi-IN,en;q=0.8",
  });
  expect(items).toMatchObject([
    { title: expect.stringMatching(/काम रद्द.*KA 01 ZZ 1/), sentBy: null },
  ]);
  expect(items[0].body.endsWith(reason)).toBe(true);
});

test("a known id with any other content is refused", async () => {
  const { staff, partner } = await company();
  const message = { id: crypto.randomUUID(), title: "Rain", body: "Wait", urgent: false };
  const post = (change) => staff.outcome("POST /staff/messages", { ...message, ...change });
  expect([await post(), await post()]).toEqual(["200", "200"]);
  for (const change of [
    { title: "Sun" },
    { body: "Go" },
    { urgent: true },
    { audienceCity: "Pune" },
  ]) {
    expect(await post(change)).toBe("422 id_in_use");
  }
  expect(await partner.all("/messages")).toMatchObject([{ title: "Rain" }]);
});
