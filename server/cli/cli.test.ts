import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";
import { expect, onTestFinished, test } from "vitest";
import { company, filesIn, scratchFolder } from "../testing/fixtures";
import { readSettings } from "./settings";

const MAIN = fileURLToPath(new URL("main.ts", import.meta.url));

function run(args, env, input = "") {
  const child = spawn(process.execPath, ["--import", "tsx", MAIN, ...args], {
    env: { PATH: process.env.PATH, PORT: "0", ...env },
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  child.stdin.end(input);
  const ended = Promise.all([once(child, "exit"), text(child.stderr)]).then(([[code], errors]) => ({
    code,
    errors,
  }));
  async function address() {
    for await (const line of createInterface(child.stdout)) {
      if (line.startsWith("Open ")) return line.slice("Open ".length);
    }
    throw new Error((await ended).errors);
  }
  return { child, ended, address };
}

test("add-staff makes an account that can sign in, and refuses a number that has one", async () => {
  const { server, dataDir, databaseUrl } = await company();
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  const add = () =>
    run(["add-staff", "--phone", "98765 43210", "--name", "Meera"], env, " a password \n").ended;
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

test("serve prints its address, gives one line for a busy port, and stops cleanly", async () => {
  const { dataDir, databaseUrl } = await company();
  const env = { DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  const first = run(["serve"], env);
  const { origin, port } = new URL(await first.address());
  expect((await (await fetch(`${origin}/health`)).json()).ok).toBe(true);
  const busy = await run(["serve"], { ...env, PORT: port }).ended;
  expect(busy).toEqual({
    code: 1,
    errors: expect.stringMatching(/^[^\n]*already in use[^\n]*\n$/),
  });
  first.child.kill("SIGTERM");
  expect(await first.ended).toEqual({ code: 0, errors: "" });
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
    ETA_MINUTES_PER_KM: "fast",
    LOG_LEVEL: "loud",
    SENTRY_DSN: "key",
    TRUST_PROXY: "yes",
  };
  for (const [name, value] of Object.entries(bad)) {
    expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must be [^\n]*$`));
    expect(readSettings({ [name]: " " })).toEqual(readSettings({}));
  }
  expect(readSettings({ PUBLIC_URL: "HTTPS://Partners.example/" }).server.publicUrl).toBe(
    "https://partners.example",
  );
});
