import { failPhotos, fillDisk, withAimedCamera } from "./testing/faults";
import { expect, statusOf, test } from "./testing/fixtures";
import { phoneOf } from "./testing/phone";

test("a photo that fails four times shows Retry, survives a restart, and then goes", async ({
  company,
  atJob,
}) => {
  const { phone, job } = await atJob();
  failPhotos(company, 500, "The server is broken.");
  await phone.arriveAndStart({ stuck: true });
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
  await phone.arriveAndStart({ stuck: true });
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

test("a full disk at the second photo keeps the count at 1, names storage and blocks Start", async ({
  company,
  atJob,
}) => {
  const { phone } = await atJob();
  await phone.tap("Mark arrived");
  await phone.shoot(1);
  await expect(phone.button("Before photo 1, Sent")).toBeVisible();
  const freeSpace = await fillDisk(phone);

  await phone.tap("Take photo");
  await phone.sees("storage may be full");
  await phone.tap("OK");
  await phone.sees("1 of 2");
  await phone.tap("Start");
  await phone.sees("Take 1 more.");

  await freeSpace();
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

test("a blurred photo is removed and taken again, a note is kept, and so is the torch", async ({
  atJob,
}) => {
  const { phone, job } = await atJob();
  await phone.tap("Mark arrived");
  await phone.role("switch", "Torch").click();
  await phone.shoot(1, 2);
  await expect(phone.button("Before photo 2, Sent")).toBeVisible();
  const [blurred, sharp] = (await job.read()).photos;
  await phone.tap(/^Before photo 1/);
  await phone.tap("Remove photo");
  await phone.sees("1 of 2");
  await phone.tap("Add note");
  await phone.fill({ "Status note": "Scratch on the left door" });
  await phone.tap("Save note");
  await phone.shoot(2);

  await expect.poll(job.read).toMatchObject({
    photos: [{ id: sharp.id }, { id: expect.not.stringMatching(blurred.id) }],
    statusUpdates: [{ text: "Scratch on the left door" }],
  });
  await phone.page.reload();
  await expect(phone.role("switch", "Torch")).toBeChecked();
});

test("a photo can be removed from the job's page too, until Start", async ({ atJob }) => {
  const { phone } = await atJob();
  await phone.tap("Mark arrived");
  await phone.shoot(1, 2);
  await phone.tap("Close");
  await phone.tap("Before photo 2");
  await phone.tap("Remove photo");
  await phone.tap("Take before photos");
  await phone.shoot(2);
  await phone.tap("Start");
  await expect(phone.button("Take after photos")).toBeVisible();
  await phone.tap("Before photo 2");
  await expect(phone.role("heading", "Photo")).toBeVisible();
  await phone.lacks("Remove photo");
});

test("a denied camera is explained, and the job cannot start", async ({ atJob }) => {
  const { phone } = await atJob({ permissions: ["geolocation"] });
  await phone.tap("Mark arrived");
  await phone.sees("a job cannot start without them");
  await phone.tap("Start");
  await phone.sees("Start needs 2 photos");
});

test("a dark or blurred shot is warned of offline, and can be retaken or kept", async ({
  atJob,
}) => {
  const { phone, job } = await atJob({ prepare: withAimedCamera });
  await phone.loseSignal();
  await phone.tap("Mark arrived");
  await phone.sees("Front corner");
  await phone.aimAt("dark");
  await phone.shoot(1);
  await phone.sees("Too dark, or the lens is covered");
  await phone.tap("Retake with the torch");
  await phone.sees("0 of 2");
  await expect(phone.role("switch", "Torch")).toBeChecked();

  await phone.aimAt("car");
  await phone.shoot(1);
  await phone.sees("Opposite corner");
  await phone.aimAt("blur");
  await phone.shoot(2);
  await phone.sees("Blurred");
  await phone.tap("Use anyway");
  await phone.lacks("Blurred");
  await phone.tap("Start");
  await phone.regainSignal();
  await expect
    .poll(job.read)
    .toMatchObject({ status: "in_progress", photos: [{ doubt: null }, { doubt: "blurred" }] });
});

test("a shot that is never answered frees the shutter, and holds up nothing", async ({ atJob }) => {
  const { phone, job } = await atJob({ prepare: withAimedCamera });
  await phone.tap("Mark arrived");
  await phone.shoot(1);
  await phone.aimAt("hang");
  await phone.tap("Take photo");
  await phone.context.clock.runFor(10_000);
  await phone.sees("The camera took no photo");
  await phone.aimAt("car");
  await phone.shoot(2);
  await phone.tap("Start");
  await expect.poll(() => statusOf(job)).toBe("in_progress");
});

test("old damage is marked on a before photo, and a retake is shown the angle it replaces", async ({
  atJob,
}) => {
  const { phone, job } = await atJob();
  await phone.tap("Mark arrived");
  await phone.shoot(1, 2);
  const start = await phone.button("Start").boundingBox();
  await phone.tap(/^Before photo 2/);
  expect((await phone.button("Remove photo").boundingBox()).y).toBeLessThan(start.y - 400);
  await phone.role("checkbox", "Shows damage that was already there").click();
  await phone.tap("Close");
  await phone.tap("Start");
  await expect.poll(job.read).toMatchObject({ photos: [{ damage: false }, { damage: true }] });

  await phone.tap("Take after photos");
  await phone.shoot(1, 2);
  await phone.tap(/^After photo 1/);
  await phone.tap("Remove photo");
  await phone.sees("Same angle");
  await expect(phone.button(/^Before photo/)).toHaveAccessibleName("Before photo 1");
});
