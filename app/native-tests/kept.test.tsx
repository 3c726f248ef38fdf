import { randomUUID } from "node:crypto";
import { MINUTE_MS, SECOND_MS } from "core/time";
import { killApp, openApp } from "./appProcess";
import {
  ask,
  look,
  giveJob,
  goOnDuty,
  partner,
  pass,
  words,
  setLink,
  signIn,
  tap,
} from "./partner";
import { company } from "./server";
import { workUntilDone } from "./work";

const POLL_MS = 30 * SECOND_MS;

async function restartOffline() {
  await setLink("down");
  await killApp();
  await openApp();
}

test("Earnings follows a credit and a payout, and shows offline with its age", async () => {
  await giveJob({ payoutAmountPaise: 500_00 });
  await signIn();
  await tap(/^Earnings/, "tab");
  await tap(/^Today/, "tab");
  await goOnDuty();
  await workUntilDone(1);
  await restartOffline();
  await pass(5 * MINUTE_MS);
  await tap(/^Earnings/, "tab");
  expect(words()).toMatch(/Wallet balance \| ₹500.00.*\+₹500.00/);
  expect(words()).toMatch(/Last updated: Today, 5:1[01]\sam/);

  await setLink("up");
  const payout = { id: randomUUID(), partnerId: partner.account.id, amountPaise: 200_00 };
  await company("staff", "POST /staff/payouts", payout);
  await pass(POLL_MS);
  expect(words()).toMatch(/Wallet balance \| ₹300.00.*₹200.00/);
  expect(words()).not.toContain("Last updated");
});

test("an urgent message outlasts a restart with no signal, and so does reading it", async () => {
  await signIn();
  const rain = { id: randomUUID(), title: "Rain", body: "Start at eight.", urgent: true };
  await company("staff", "POST /staff/messages", rain);
  await pass(POLL_MS);
  await restartOffline();
  await tap("Urgent: Rain");
  expect(words()).toContain("Start at eight.");

  await restartOffline();
  await tap(/^Inbox/, "tab");
  expect(words()).toContain("Rain");
  expect(words()).not.toMatch(/Unread|Urgent: Rain/);
  await setLink("up");
  expect(await ask("GET /messages")).toMatchObject({ unread: 0 });
  expect(words()).not.toContain("Urgent: Rain");
});

test("a new job's banner goes once the job is done, with no signal too", async () => {
  await giveJob();
  await signIn();
  await goOnDuty();
  expect(look()(/^Urgent: New job/)).toBeTruthy();
  await setLink("down");
  await workUntilDone(1);
  await tap("Back to Today");
  expect(look()(/^Urgent/)).toBeUndefined();
});

test("a suspended partner is shut out at the next poll, and sees their money", async () => {
  await giveJob({ payoutAmountPaise: 500_00 });
  await signIn();
  await goOnDuty();
  await workUntilDone(1);
  const suspension = { status: "suspended", reason: "Papers" };
  await company("staff", `POST /staff/partners/${partner.account.id}/status`, suspension);
  await pass(POLL_MS);
  expect(words()).toMatch(/Reason: Papers.*Wallet balance \| ₹500.00/);
});
