import { join } from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import Sqlite from "better-sqlite3";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "core/time";
import { killApp, openApp } from "./appProcess";
import { ask, giveJob, goOnDuty, look, partner, pass, signIn, tap, words } from "./partner";
import { clock } from "./phone/process";
import { disk, ExpoSQLite, hasFileOf } from "./phone/sqlite";
import { company } from "./server";
import { expectPaidOnce, giveRound, workUntilDone } from "./work";

async function signOut() {
  await tap("Profile");
  await tap("Sign out");
  if (look()("Sign out anyway")) await tap("Sign out anyway");
}

/** One car is done and sent after a backup. */
async function signOutAfterWork() {
  await giveRound(1);
  await company("backUp");
  await signIn();
  await goOnDuty();
  await workUntilDone(1);
  await tap("Back to Today");
  await expectPaidOnce(1);
  await signOut();
}

async function daysLater(days) {
  await killApp();
  clock.set(Date.now() + days * DAY_MS);
}

function rowCounts({ id }, tables) {
  const file = new Sqlite(join(ExpoSQLite.defaultDatabaseDirectory, `outbox-${id}.db`));
  const counts = tables.map((table) => file.prepare(`SELECT count(*) FROM ${table}`).pluck().get());
  file.close();
  return counts;
}

describe("after signing out with nothing unsent", () => {
  test("work that a restore lost is put back at the next sign-in, however late", async () => {
    await signOutAfterWork();
    expect(rowCounts(partner.account, ["photos", "kept_reads"])).toEqual([4, 0]);
    await company("restore");
    expect((await ask("GET /wallet")).balancePaise).toBe(0);
    await daysLater(5);
    await signIn();
    await pass(MINUTE_MS);
    await expectPaidOnce(1);
  });

  test("the copies are erased after their 3 days, once someone else uses the phone", async () => {
    await signOutAfterWork();
    const first = partner.account;
    partner.account = await company("partner");
    await daysLater(3);
    await signIn();
    expect(hasFileOf(first)).toBe(true);
    await daysLater(1);
    await openApp();
    await goOnDuty();
    await pass(MINUTE_MS);
    expect(hasFileOf(first)).toBe(false);
  });

  test("a job that was not begun leaves nothing on the phone", async () => {
    await giveJob();
    await signIn();
    await signOut();
    expect(hasFileOf(partner.account)).toBe(false);
  });
});

describe("storage that never answers", () => {
  test("refuses that step, and holds up no other", async () => {
    await giveJob();
    await signIn();
    await goOnDuty();
    await tap("Open job");
    await pass(10 * SECOND_MS);
    let left = 1;
    disk.dropsAnswerTo = (sql) => sql.startsWith("INSERT INTO events") && left-- > 0;
    await tap("Mark arrived");
    await pass(30 * SECOND_MS);
    expect(words()).toContain("Not saved");
    await tap("OK");
    await tap("Mark arrived");
    expect((await ask("GET /jobs")).items).toMatchObject([{ status: "arrived" }]);
  });

  test("at the start offers Try again, and signs nobody out", async () => {
    await signIn();
    await killApp();
    const never = () => new Promise(() => {});
    AsyncStorage.getItem.mockImplementationOnce(never).mockImplementationOnce(never);
    await openApp();
    await pass(MINUTE_MS);
    await tap("Try again");
    expect(words()).toContain("Off duty");
  });
});
