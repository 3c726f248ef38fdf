import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { DATA_KINDS } from "core/notices/dataKinds";
import { DAY_MS, MINUTE_MS, toInstant } from "core/time";
import { sql } from "kysely";
import { expect, test } from "vitest";
import { runPeriodicWork } from "../periodic";
import {
  company,
  dump,
  filesIn,
  HOME,
  makeJpeg,
  northOfHome,
  onPostgres,
  times,
} from "../testing/fixtures";
import { regularCar } from "../testing/subscriptions";
import { COLUMNS } from "./columns";

const markDone = ({ id }) => [`POST /staff/deletion-requests/${id}/status`, { status: "done" }];

const tracesIn = (folder, traces) =>
  filesIn(folder).flatMap((file) => traces.filter((trace) => readFileSync(file).includes(trace)));

test("every column of the database is classed, and every kind in the statement has a column", async () => {
  const { db } = (await company()).server.ctx;
  const { rows } = await (
    onPostgres
      ? sql`select table_name || '.' || column_name as name from information_schema.columns where table_schema = current_schema()`
      : sql`select t.name || '.' || c.name as name from sqlite_schema t, pragma_table_info(t.name) c where t.type = 'table'`
  ).execute(db);
  const classed = Object.entries(COLUMNS).flatMap(([table, columns]) =>
    Object.keys(columns).map((column) => `${table}.${column}`),
  );
  expect(rows.map(({ name }) => name).sort()).toEqual(classed.sort());
  const held = Object.values(COLUMNS).flatMap((columns) =>
    Object.values(columns).map(({ holds }) => holds),
  );
  expect(new Set(held)).toEqual(new Set([...DATA_KINDS, "customer", "not_personal"]));
});

test("a deletion waits for jobs, flags, payouts and the balance, and both sides see why", async () => {
  const { server, staff, partner } = await company();
  const job = await server.job(partner);
  const [request] = await times(2, () => partner.ok("POST /deletion-requests"));
  expect(await staff.all("/staff/notices")).toMatchObject([{ kind: "deletion_request" }]);
  async function expectWait(...waitingFor) {
    expect(await staff.outcome(...markDone(request))).toBe("422 deletion_waits");
    const waiting = [{ status: "received", waitingFor }];
    expect(await partner.all("/deletion-requests")).toMatchObject(waiting);
    expect(await staff.all("/staff/deletion-requests")).toMatchObject(waiting);
  }
  await expectWait("jobs");
  await job.perform({ afterMs: 1 });
  await expectWait("flags");
  await staff.ok(`POST /staff/flags/${job.assignmentId}/clear`);
  await expectWait("balance");
  const { id } = await staff.ok("POST /staff/payouts", {
    id: randomUUID(),
    partnerId: partner.id,
    amountPaise: 500_00,
  });
  await expectWait("payouts");
  await staff.ok(`POST /staff/payouts/${id}/status`, { status: "paid", providerRef: "UTR77" });
  expect(await staff.ok(...markDone(request))).toMatchObject({
    status: "done",
    partnerName: "",
    waitingFor: [],
  });
  expect(await staff.all("/staff/payouts")).toMatchObject([{ providerRef: "UTR77" }]);
  expect(await staff.all("/staff/notices?handled=false")).toEqual([]);
});

test("the last staff account cannot be deleted", async () => {
  const { server, staff } = await company();
  const request = await staff.ok("POST /deletion-requests");
  expect(request.waitingFor).toEqual(["last_staff"]);
  expect(await (await server.staff({})).outcome(...markDone(request))).toBe("200");
});

// The rows go at once. SQLite's files lose their last copy at the next VACUUM: in the small hours,
// or when the server stops. PostgreSQL's own files, and backups, are not looked at.
test("a finished deletion leaves no trace of the partner, and the ledger's sums stay", async () => {
  const { server, staff, partner: next, clock, dataDir } = await company();
  const partner = await server.signIn({ phone: "7012345678", intent: "create" });
  await partner.ok("PUT /me/id-photo", await makeJpeg({ colour: "red" }));
  const application = {
    fullName: "Zorawar Quereshi",
    phone: "7087654321",
    city: "Thanjavur",
    radiusKm: 9,
  };
  const { id, idPhotoUrl } = await partner.ok("POST /application", application);
  const idPhoto = await partner.ok(`GET ${idPhotoUrl}`);
  await staff.ok(`POST /staff/partners/${id}/status`, { status: "approved" });
  await partner.ok("PATCH /me", { pushToken: "zorawar-push" });
  await partner.ok("POST /duty", { onDuty: true });
  const at = northOfHome(777);
  await server.ping(partner, at);
  const dropped = await server.job(partner);
  await dropped.send({ type: "cancel", reason: "Zorawar is ill" });
  await next.ok(`POST /bookings/${dropped.id}/accept`);
  await staff.ok(`POST /staff/bookings/${dropped.id}/cancel`, { reason: "ज़ोरावर नहीं आया" });
  await staff.ok(`PATCH /staff/partners/${id}`, { payTo: { upiId: "zq.1985@okaxis" } });
  const job = await server.job(partner);
  await job.send(
    { type: "note", text: "Call Zorawar" },
    { type: "report", reason: "I am on 7087654321" },
  );
  await job.perform({ at });
  await staff.ok(`POST /staff/flags/${job.assignmentId}/deduct`, {
    amountPaise: 100_00,
    note: "Zorawar was far",
  });
  const payout = await staff.ok("POST /staff/payouts", {
    id: randomUUID(),
    partnerId: id,
    amountPaise: 400_00,
  });
  await staff.ok(`POST /staff/payouts/${payout.id}/status`, {
    status: "paid",
    providerRef: "412345678901 to zq.1985@okaxis, ज़ोरावर, 7012345678",
  });
  await partner.ok("GET /messages");

  const traces = [
    "Zorawar",
    "zorawar",
    "Quereshi",
    "7012345678",
    "7087654321",
    "hanjavur",
    "रावर",
    "okaxis",
    String(at.lat),
  ];
  const ledger = async () =>
    (await dump(server)).wallet_entries.map((entry) => entry.amountPaise).sort();
  const before = await ledger();
  expect(tracesIn(dataDir, [idPhoto])).toHaveLength(1);
  await staff.ok(...markDone(await staff.ok(`POST /staff/partners/${id}/deletion-request`)));

  const rows = JSON.stringify(await dump(server));
  expect(traces.filter((trace) => rows.includes(trace))).toEqual([]);
  expect(await staff.all("/staff/payouts")).toMatchObject([{ providerRef: "412345678901" }]);
  await server.ctx.vacuumIfOwed();
  expect(tracesIn(dataDir, [...traces, idPhoto])).toEqual([]);
  expect(await ledger()).toEqual(before);
  expect((await staff.ok(`GET /staff/bookings/${job.id}`)).assignments[0].photos).toHaveLength(4);
  expect(await staff.outcome(`POST /staff/partners/${id}/status`, { status: "approved" })).toBe(
    "422 partner_deleted",
  );

  clock.advance(90 * DAY_MS);
  await runPeriodicWork(server.ctx);
  expect(await partner.outcome("GET /me")).toBe("401 account_deleted");
  const again = await server.signIn({ phone: "7012345678", intent: "create" });
  expect((await again.ok("GET /me")).id).not.toBe(id);
});

// SQLite leaves stale copies of rows in a page when it moves them to another.
test.skipIf(onPostgres)(
  "once the server has stopped, no trace stays in a file whose rows have been moved about",
  async () => {
    const { server, staff, dataDir } = await company();
    const partners = [];
    for (let n = 0; n < 400; n++) {
      const phone = `+9170${String((n * 7_919_333) % 1e8).padStart(8, "0")}`;
      const fullName = `Person${n}x`;
      partners.push({
        ...(await server.partner({ phone, fullName, at: northOfHome(n) })),
        fullName,
      });
      await partners[(n * 7) % partners.length].ok("PATCH /me", {
        pushToken: "t".repeat(1 + (n % 200)),
      });
    }
    const deleted = partners.filter((_, n) => n % 20 === 0);
    for (const partner of deleted) {
      await staff.ok(...markDone(await partner.ok("POST /deletion-requests")));
    }
    await server.close();
    const traces = deleted.flatMap(({ fullName, phone }) => [fullName, phone.slice(3)]);
    expect(tracesIn(dataDir, traces)).toEqual([]);
  },
);

test("a finished job that awaits GPS holds up a deletion", async () => {
  const { server, staff, partner, clock } = await company();
  const job = await server.job(partner);
  const lastFix = { ...HOME, accuracyM: 10, at: toInstant(clock.now()) };
  await job.send({ type: "arrive", lastFix });
  await times(2, () => job.photo("before"));
  await job.send({ type: "start" });
  clock.advance(15 * MINUTE_MS);
  await times(2, () => job.photo("after"));
  const ticks = job.accepted.checklist.map((item) => ({ type: "tick", item, done: true }));
  await job.send(...ticks, { type: "complete", lastFix });
  const request = await partner.ok("POST /deletion-requests");
  expect(request.waitingFor).toEqual(["gps"]);
  expect(await staff.outcome(...markDone(request))).toBe("422 deletion_waits");
});

test("a deletion ends the partner's regular cars, and is not done from a stale screen", async () => {
  const { server, staff, partner } = await company();
  const { id } = await regularCar(server, partner, { startDate: "2027-04-01" });
  const request = await partner.ok("POST /deletion-requests");
  const [call] = markDone(request);
  await staff.ok(call, { status: "in_progress" });
  const stale = { status: "done", seenStatus: "received" };
  expect(await staff.outcome(call, stale)).toBe("409 changed_meanwhile");
  await staff.ok(call, { ...stale, seenStatus: "in_progress" });
  expect(await staff.ok(`GET /staff/subscriptions/${id}`)).toMatchObject({ partnerId: null });
});
