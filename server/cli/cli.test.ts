import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { expect, test } from "vitest";
import { FORMAT_VERSION } from "../db/migrate";
import { company, filesIn, onPostgres, scratchFolder } from "../testing/fixtures";
import { run, serverProcess, settingsFor } from "../testing/processes";
import { readSettings } from "./settings";

test("add-staff makes an account that can sign in, and refuses a number that has one", async () => {
  const { server, dataDir, databaseUrl } = await company();
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  const add = () =>
    run(["add-staff", "--phone", "98765 43210", "--name", "Meera"], env, {
      input: " a password \n",
    }).ended;
  expect(await add()).toEqual({ code: 0, errors: "" });
  const staff = await server.signIn({ phone: "9876543210", password: " a password " });
  expect(await staff.ok("GET /me")).toMatchObject({
    role: "staff",
    status: "approved",
    fullName: "Meera",
  });
  expect(await add()).toEqual({
    code: 1,
    errors: expect.stringMatching(/^[^\n]*already has an account\.\n$/),
  });
});

test("a staff account's password is reset, and the account removed, by command", async () => {
  const { server, staff, ...place } = await company({ clock: Date });
  const leaver = await server.staff({ fullName: "Meera" });
  const command = (name, { phone }) =>
    run([name, "--phone", phone], settingsFor(place), { input: "another password\n" }).ended;
  expect(await command("reset-staff-password", leaver)).toEqual({ code: 0, errors: "" });
  expect(await leaver.outcome("GET /me")).toBe("401 unauthorized");
  const again = await server.signIn({ phone: leaver.phone, password: "another password" });
  expect(await command("remove-staff", leaver)).toEqual({ code: 0, errors: "" });
  expect(await again.outcome("GET /staff/partners")).toBe("401 unauthorized");
  expect(await command("remove-staff", staff)).toMatchObject({ code: 1 });
  expect(await staff.outcome("GET /staff/partners")).toBe("200");
});

test.skipIf(onPostgres)(
  "a second server on one folder is refused, until the first is gone",
  async () => {
    const env = { DATA_DIR: scratchFolder() };
    const first = run(["serve"], env);
    await first.address();
    await expect(run(["serve"], env).address()).rejects.toThrow("already in use by a server");
    first.child.kill("SIGKILL");
    await first.ended;
    expect(await run(["serve"], env).address()).toContain("/app/");
  },
);

test("serve prints its address, gives one line for a busy port, and stops cleanly", async () => {
  const { dataDir, databaseUrl } = await company();
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  const first = run(["serve"], env);
  const { origin, port } = new URL(await first.address());
  expect((await (await fetch(`${origin}/health`)).json()).ok).toBe(true);
  const busy = await run(["serve"], { DATA_DIR: scratchFolder(), PORT: port }).ended;
  expect(busy).toEqual({
    code: 1,
    errors: expect.stringMatching(/^[^\n]*already in use[^\n]*\n$/),
  });
  first.child.kill("SIGTERM");
  expect(await first.ended).toEqual({ code: 0, errors: "" });
});

test("a stop lets a request in hand finish, and takes no new ones", async () => {
  const { partner, ...place } = await company({ clock: Date });
  const { url, child, ended } = await serverProcess("serve", settingsFor(place));
  const inHand = request(`${url}/me`, {
    method: "PATCH",
    agent: false,
    headers: {
      authorization: `Bearer ${partner.token}`,
      "content-type": "application/json",
      expect: "100-continue",
    },
  });
  await once(inHand, "continue");
  child.kill("SIGTERM");
  const isOpen = () => fetch(`${url}/health`).then(Boolean, () => false);
  await expect.poll(isOpen, { timeout: 60_000 }).toBe(false);
  const [reply] = await once(inHand.end('{"radiusKm": 9}'), "response");
  expect(await json(reply)).toMatchObject({ radiusKm: 9 });
  expect(await ended).toEqual({ code: 0, errors: "" });
});

test("data in a newer format is refused in one line, to serve it or to copy it", async () => {
  const { server, ...place } = await company();
  const newer = { version: FORMAT_VERSION + 1 };
  await server.ctx.db.updateTable("format").set(newer).execute();
  for (const args of [["serve"], ["backup", scratchFolder()]]) {
    expect(await run(args, settingsFor(place)).ended).toEqual({
      code: 1,
      errors: expect.stringMatching(/^[^\n]*Install a newer version\.\n$/),
    });
  }
});

test("the demo touches no stored data", async () => {
  const folder = scratchFolder();
  const { origin } = new URL(await run(["demo"], { DATA_DIR: folder }).address());
  expect((await fetch(`${origin}/health`)).status).toBe(200);
  expect(filesIn(folder)).toEqual([]);
});

test("a bad setting is named, and a blank one is as good as none", () => {
  const bad = {
    PORT: "80a",
    PUBLIC_URL: "https://partners.example/app",
    DATABASE_URL: "mysql://user:secret@db",
    PING_RETENTION_DAYS: "0",
    PHOTO_RETENTION_DAYS: "7",
    ETA_MINUTES_PER_KM: "fast",
    LOG_LEVEL: "loud",
    SENTRY_DSN: "key",
    TRUST_PROXY: "yes",
  };
  for (const [name, value] of Object.entries(bad)) {
    expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must be [^\n]*$`));
    expect(readSettings({ [name]: " " })).toEqual(readSettings({}));
  }
  for (const TRUST_PROXY of ["999.1.1.1", "10.0.0.0/33", "0.0.0.0/0", "::1,"]) {
    expect(() => readSettings({ TRUST_PROXY })).toThrow("TRUST_PROXY must be");
  }
  expect(readSettings({ TRUST_PROXY: "loopback, 10.0.0.0/8,fd00::/8" }).server).toBeDefined();
  expect(readSettings({ PUBLIC_URL: "HTTPS://Partners.example/" }).server.publicUrl).toBe(
    "https://partners.example",
  );
});
