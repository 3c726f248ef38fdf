import { randomUUID } from "node:crypto";
import { addDays, DAY_MS, MINUTE_MS } from "core/time";
import { describe, expect, test } from "vitest";
import { inTransaction } from "../context";
import { unfinishedAssignments } from "../jobs/assignments";
import { company, HOME, northOfHome } from "../testing/fixtures";
import { tellAboutJobs } from "./system";

const POLL = "GET /messages?urgentUnread=true&versions=true";

describe("the poll's versions", () => {
  /** Gives a function that names the parts which have changed since its last call. */
  async function watch(partner) {
    let before = (await partner.ok(POLL)).versions;
    return async () => {
      const { versions } = await partner.ok(POLL);
      const changed = Object.keys(versions).filter((part) => versions[part] !== before[part]);
      before = versions;
      return changed;
    };
  }

  test("stay as they are while a partner only pings, and others work", async () => {
    const { server, partner, clock } = await company();
    const changed = await watch(partner);
    clock.advance(MINUTE_MS);
    await server.ping(partner, northOfHome(50));
    await (await server.job(await server.partner({ at: HOME }))).perform();
    expect(await changed()).toEqual([]);
  });

  test.for([0, -10 * MINUTE_MS])("name each change, as the clock steps %i ms", async (stepMs) => {
    const { server, staff, partner, clock } = await company();
    const next = await watch(partner);
    const changed = () => (clock.advance(stepMs), next());
    const job = await server.job(partner);
    expect(await changed()).toEqual(["jobs"]);
    clock.advance(-stepMs);
    await job.perform();
    expect(await changed()).toEqual(["jobs", "wallet"]);
    const id = randomUUID();
    await staff.ok("POST /staff/payouts", { id, partnerId: partner.id, amountPaise: 100 });
    expect(await changed()).toEqual(["wallet", "inbox"]);
    await staff.ok(`POST /staff/payouts/${id}/status`, { status: "processing" });
    expect(await changed()).toEqual(["wallet"]);
    const [message] = await partner.all("/messages");
    await partner.ok(`POST /messages/${message.id}/read`);
    expect(await changed()).toEqual(["inbox"]);
    await (await server.signIn(partner)).ok("POST /duty", { onDuty: false });
    expect(await changed()).toEqual(["account"]);
  });
});

describe("a message about jobs", () => {
  const banners = async (partner) => (await partner.ok(POLL)).items;
  const give = async ({ server, staff, partner }, details) => {
    const { id } = await server.booking(details);
    await staff.ok(`POST /staff/bookings/${id}/reassign`, { partnerId: partner.id });
    return id;
  };

  test("names another day's date, and is not urgent", async () => {
    const world = await company();
    const id = await give(world, { date: addDays(world.server.today(), 9) });
    await world.staff.ok(`POST /staff/bookings/${id}/cancel`, { reason: "Sold" });
    const told = { urgent: false, title: expect.stringContaining("Fri, 19 Mar") };
    expect(await world.partner.all("/messages")).toMatchObject([told, told]);
    expect(await banners(world.partner)).toEqual([]);
  });

  test("for today has a banner until the job is closed, and stays unread", async () => {
    const world = await company();
    const { server, partner } = world;
    await give(world);
    expect(await banners(partner)).toMatchObject([{ urgent: true }]);
    await server.drive(partner, (await partner.all("/jobs"))[0]).perform();
    expect(await partner.ok(POLL)).toMatchObject({ items: [], unread: 1 });
  });

  test("that cancels today's has a banner until the day is over", async () => {
    const { server, staff, partner, clock } = await company();
    const { id } = await server.job(partner);
    await staff.ok(`POST /staff/bookings/${id}/cancel`, { reason: "Sold" });
    expect(await banners(partner)).toMatchObject([{ title: expect.stringContaining("cancelled") }]);
    clock.advance(DAY_MS);
    expect(await banners(partner)).toEqual([]);
  });

  test("is one for each partner, however many jobs the action touches", async () => {
    const { server, partner } = await company();
    const other = await server.partner({ at: HOME });
    const tomorrow = addDays(server.today(), 1);
    for (const n of [1, 2, 3, 4]) await server.job(partner, { plate: `KA01ZZ${n}` });
    await server.job(partner, { date: tomorrow });
    await server.job(other, { date: tomorrow });
    await inTransaction(server.ctx, async (tx) => {
      const jobs = [
        ...(await unfinishedAssignments(tx, partner.id)),
        ...(await unfinishedAssignments(tx, other.id)),
      ];
      await tellAboutJobs(tx, jobs, "assigned");
    });
    const [told, ...more] = await partner.all("/messages");
    expect([told.urgent, more]).toEqual([true, []]);
    expect(told.body).toContain("Wed, 10 Mar – Thu, 11 Mar");
    expect(told.body).toContain("KA 01 ZZ 1, KA 01 ZZ 2, KA 01 ZZ 3, …");
    expect(await other.all("/messages")).toMatchObject([{ urgent: false }]);
  });
});
