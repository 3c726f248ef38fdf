import { HOME } from "./testing/company";
import { balanceOf, expect, pingsOf, statusOf, test } from "./testing/fixtures";
import { phoneOf } from "./testing/phone";

const refuse = (reply, status, message) => {
  reply.writeHead(status, { "content-type": "application/json", "server-time": reply.serverTime });
  return reply.end(JSON.stringify({ code: "server_error", message }));
};

/** Has the server answer photo uploads with this error for as long as `when` holds. */
function failPhotos(company, status, message, when = () => true) {
  company.fault = (request, reply) => {
    reply.serverTime = company.clock.now();
    const isUpload = request.method === "POST" && request.url.endsWith("/photos");
    return (
      isUpload && when(JSON.parse(request.headers["job-photo"])) && refuse(reply, status, message)
    );
  };
}

/** Does a whole job with no signal, from its page back to Today. */
async function workOffline(phone) {
  await phone.arriveAndStart();
  await phone.pass(15);
  await phone.finish();
  await phone.tap("Back to Today");
}

test("a photo that fails four times shows Retry, survives a restart, and then goes", async ({
  company,
  atJob,
}) => {
  const { phone, job } = await atJob();
  failPhotos(company, 500, "The server is broken.");
  await phone.arriveAndStart();
  await expect(async () => {
    await phone.pass(0.5);
    await expect(phone.button("Retry")).toBeVisible({ timeout: 500 });
  }).toPass();

  await phone.page.reload();
  await phone.sees("A photo could not be sent");
  expect(await statusOf(job)).toBe("arrived");
  company.fault = null;
  await phone.tap("Retry");
  await expect.poll(job.read).toMatchObject({ status: "in_progress", photos: { length: 2 } });
});

test("a photo that the server can never take is retaken in its place", async ({
  company,
  atJob,
}) => {
  const { phone, job } = await atJob();
  let spoiled;
  failPhotos(company, 422, "The photo is cut off.", ({ id }) => (spoiled ??= id) === id);
  await phone.arriveAndStart();
  await phone.sees("The photo is cut off.");
  await phone.tap("Retake photo");
  await phone.tap("Take photo");
  await expect.poll(job.read).toMatchObject({ status: "in_progress", photos: { length: 2 } });
  await expect(phone.button("Take after photos")).toBeVisible();
});

test("an app killed after one before photo reopens the job at 1 of 2, with no signal", async ({
  company,
  atJob,
}) => {
  const { phone } = await atJob();
  await phone.loseSignal();
  await phone.tap("Mark arrived");
  await phone.shoot(1);
  await phone.page.close();

  const reopened = phoneOf(await phone.context.newPage());
  await reopened.page.goto(`${company.url}/app/`);
  await reopened.sees("1 of 2");
  await expect(reopened.button("Before photo 1, Waiting").locator("img")).toHaveJSProperty(
    "naturalWidth",
    1280,
  );
});

test("an app killed while the ID photo is picked has the form's text back", async ({
  company,
  signedIn,
}) => {
  const phone = await signedIn(await company.account());
  await phone.fill({ "Full name": "Test Applicant", City: "Pune" });
  await Promise.all([phone.page.waitForEvent("filechooser"), phone.tap("Choose photo")]);
  await phone.page.reload();
  await expect(phone.role("textbox", "Full name")).toHaveValue("Test Applicant");
  await expect(phone.role("textbox", "City")).toHaveValue("Pune");
});

test("a full disk at the second photo keeps the count at 1, names storage and blocks Start", async ({
  company,
  atJob,
}) => {
  const { phone } = await atJob();
  await phone.tap("Mark arrived");
  await phone.shoot(1);
  await expect(phone.button("Before photo 1, Sent")).toBeVisible();
  const [database] = phone.page.workers();
  await database.evaluate(() => {
    const { prototype } = FileSystemSyncAccessHandle;
    const { write } = prototype;
    self.freeSpace = () => void (prototype.write = write);
    prototype.write = function (bytes, options) {
      if (options.at >= this.getSize()) throw new DOMException("Full", "QuotaExceededError");
      return write.call(this, bytes, options);
    };
  });

  await phone.tap("Take photo");
  await phone.sees("storage may be full");
  await phone.tap("OK");
  await phone.sees("1 of 2");
  await phone.tap("Start");
  await phone.sees("Take 1 more.");

  await database.evaluate(() => self.freeSpace());
  await phone.loseSignal();
  await phone.shoot(2);
  await phone.page.reload();
  await phone.sees("2 of 2");
  await phone.regainSignal();
  await phone.tap("Start");
  await expect
    .poll(async () => (await (await company.staff()).all("/staff/bookings"))[0].status)
    .toBe("in_progress");
});

test("of two jobs finished offline, the one that staff cancelled is kept as late work", async ({
  company,
  atJob,
  signedIn,
}) => {
  const { phone, partner, job: first } = await atJob();
  const second = await company.job(partner);
  await phone.page.reload();
  await phone.tap("Back");
  await phone.sees("Today's jobs");
  await phone.loseSignal();
  for (let car = 0; car < 2; car++) {
    await phone.tap("Open job");
    await workOffline(phone);
  }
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

test("a position that never comes leads to a confirmation, and a no_fix flag", async ({
  atJob,
}) => {
  const hang = ({ context }) =>
    context.addInitScript(() => (navigator.geolocation.watchPosition = () => 1));
  const { phone, job } = await atJob({ prepare: hang });
  await phone.tap("Mark arrived");
  await phone.context.clock.runFor(8000);
  await phone.sees("No GPS.");
  await phone.sees("at the gate");
  await phone.tap("Mark arrived anyway");
  await expect
    .poll(job.read)
    .toMatchObject({ flagDetails: [{ name: "arrival_far", reason: "no_fix" }] });
});

test("after a 401, sign-in says that three jobs wait, and each is then credited once", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner({ at: HOME });
  for (let car = 0; car < 3; car++) await company.job(partner);
  const phone = await signedIn(partner);
  await expect(phone.button("Open job")).toBeVisible();
  await phone.loseSignal();
  for (let car = 0; car < 3; car++) {
    await phone.tap("Open job");
    await workOffline(phone);
  }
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

test("three taps in 300 ms on the main button are one step, at every step", async ({ atJob }) => {
  const { phone, job } = await atJob();
  /** The taps land on whatever is under the thumb by then. Time stands still between them. */
  async function burst(name) {
    await phone.button(name).click({ trial: true });
    const { x, y, width, height } = await phone.button(name).boundingBox();
    await phone.context.clock.pauseAt((await phone.page.evaluate(() => Date.now())) + 1000);
    for (let tap = 0; tap < 3; tap++) {
      await phone.page.mouse.click(x + width / 2, y + height / 2);
      await phone.context.clock.runFor(150);
    }
    await phone.context.clock.resume();
    return y;
  }
  const cancel = await phone.button("Cancel / Report issue").boundingBox();

  expect((await burst("Mark arrived")) - cancel.y).toBeGreaterThan(400);
  await phone.sees("0 of 2");
  await phone.lacks("Start needs");
  await phone.shoot(1, 2);
  await burst("Start");
  await expect.poll(() => statusOf(job)).toBe("in_progress");
  await phone.pass(15);
  await phone.tickAll();
  await burst("Take after photos");
  await phone.lacks("Complete needs");
  await phone.shoot(1, 2);
  await burst("Complete");
  await phone.sees("Job done");
  await expect
    .poll(async () => Object.values((await job.read()).outcomes))
    .toEqual(Array(10).fill("applied"));
});

test("standing still on duty pings each minute, and again after a restart", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner();
  const phone = await signedIn(partner);
  const count = async () => (await pingsOf(company, partner)).length;
  await phone.goOnDuty();
  for (let minute = 1; minute <= 30; minute++) {
    await expect.poll(count).toBeGreaterThanOrEqual(minute);
    await phone.pass(1);
  }
  await phone.page.reload();
  await expect(phone.duty).toBeChecked();
  const before = await count();
  expect(before).toBeLessThanOrEqual(33);
  await phone.pass(1);
  await expect.poll(count).toBeGreaterThan(before);
});

test("going off duty offline stops location at once, and no ping is dated after it", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner();
  const phone = await signedIn(partner);
  await phone.goOnDuty();
  await expect.poll(() => pingsOf(company, partner)).toHaveLength(1);
  await phone.loseSignal();
  await phone.pass(1);
  await phone.duty.click();
  await phone.tap("Profile");
  await phone.sees("Location is not being shared");
  await phone.pass(5);

  await phone.regainSignal();
  await expect.poll(() => partner.ok("GET /me")).toMatchObject({ onDuty: false });
  const [{ endAt }] = await partner.all("/duty-sessions");
  expect((await pingsOf(company, partner)).filter(({ at }) => at > endAt)).toEqual([]);
  expect(company.clock.now() - Date.parse(endAt)).toBeGreaterThan(4 * 60_000);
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
