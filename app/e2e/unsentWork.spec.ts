import { HOME } from "./testing/company";
import { balanceOf, expect, statusOf, test } from "./testing/fixtures";
import { phoneOf } from "./testing/phone";

/** Does a whole job with no signal, from its page to the next car's, or back to Today. */
async function workOffline(phone) {
  await phone.arriveAndStart();
  await phone.pass(15);
  await phone.finish();
  await phone.tap(/^(Next car|Back to Today)/);
}

test("of two jobs finished offline, the one that staff cancelled is kept as late work", async ({
  company,
  atJob,
  signedIn,
}) => {
  const { phone, partner, job: first } = await atJob();
  const second = await company.job(partner);
  await phone.page.reload();
  await phone.tap("Back");
  await phone.sees("0 of 2");
  await phone.loseSignal();
  await phone.openNextJob();
  for (let car = 0; car < 2; car++) await workOffline(phone);
  const staff = await company.staff();
  await staff.ok(`POST /staff/bookings/${first.id}/cancel`, { reason: "The customer is away" });

  await phone.regainSignal();
  await phone.lacks("Not sent yet");
  expect([await statusOf(first), await statusOf(second)]).toEqual(["cancelled", "completed"]);
  expect(await balanceOf(partner)).toBe(500_00);
  await phone.tap(/KA 01 AB 1234/);
  await phone.sees("Reason: The customer is away");
  await phone.sees("Your photos are kept");

  const desk = await signedIn(staff);
  await desk.tab("Flags");
  await desk.sees("Late work");
  await expect(desk.button(/photo \d$/)).toHaveCount(4);
});

test("after a 401, sign-in says that three jobs wait, and each is then credited once", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner({ at: HOME });
  for (let car = 0; car < 3; car++) await company.job(partner);
  const phone = await signedIn(partner);
  await phone.openNextJob();
  await phone.loseSignal();
  for (let car = 0; car < 3; car++) await workOffline(phone);
  const { code } = await (
    await company.staff()
  ).ok(`POST /staff/partners/${partner.id}/reset-code`);
  const elsewhere = await company.signIn({ phone: partner.phone, intent: "reset", code });

  await phone.regainSignal();
  await phone.sees("3 jobs are waiting to be sent");
  await phone.signIn(partner);
  await expect.poll(() => balanceOf(elsewhere)).toBe(1500_00);
  expect(await elsewhere.all("/wallet/entries")).toHaveLength(3);
});

test("a second account on the phone sees and sends nothing of the first's", async ({
  company,
  atJob,
}) => {
  const { phone, partner, job } = await atJob();
  await phone.loseSignal();
  await workOffline(phone);
  await phone.signOut("anyway");
  await phone.regainSignal();

  await phone.signIn(await company.partner());
  await phone.sees("No jobs today");
  await phone.lacks("Not sent yet");
  await phone.signOut();
  expect(await statusOf(job)).toBe("accepted");
  expect(await partner.ok("GET /me")).toMatchObject({ onDuty: false });

  await phone.signIn(partner);
  await expect.poll(() => balanceOf(partner)).toBe(500_00);
});

test("a second tab says that the app is already open, and takes over when the first closes", async ({
  company,
  atJob,
}) => {
  const { phone } = await atJob();
  const second = phoneOf(await phone.context.newPage());
  await second.page.goto(company.url);
  await second.sees("Already open");
  await phone.page.close();
  await expect(second.button("Open job")).toBeVisible();
});
