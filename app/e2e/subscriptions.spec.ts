import { source } from "./testing/company";
import { confirm, DESK, test } from "./testing/desk";
import { expect } from "./testing/fixtures";

const { csvOf, sampleCompany, samplePartners, sampleRows, sampleSheet } = source(
  "server/testing/sampleCompany.ts",
);
const { bookingsOf, regularCar, siteInput, subscribe } = source("server/testing/subscriptions.ts");

const TOMORROW = "2027-03-11";

async function openSubscriptions(desk) {
  await desk.tab("More");
  await desk.tap(/^Subscriptions/);
}

async function chooseFile(desk, button, buffer) {
  const [chooser] = await Promise.all([desk.page.waitForEvent("filechooser"), desk.tap(button)]);
  await chooser.setFiles({ name: "cars.csv", mimeType: "text/csv", buffer });
}

test("staff bring in the sample company from one sheet, and a partner accepts once", async ({
  company,
  signedIn,
}) => {
  test.slow();
  const [partner] = await samplePartners(company);
  const desk = await signedIn(await company.staff(), { viewport: DESK });
  await openSubscriptions(desk);
  await desk.tap("Import a sheet");
  const [faulty] = sampleRows({ start: TOMORROW, cars: 1 });
  await chooseFile(desk, "Choose a file", csvOf([{ ...faulty, Phone: "9.88E+09" }]));
  await expect(desk.text("Row 2, Phone")).toBeVisible({ timeout: 60_000 });
  await chooseFile(desk, "Choose again", sampleSheet({ start: TOMORROW }));
  await desk.button("Import 1200 rows").click({ timeout: 60_000 });
  await expect(desk.text("1200 rows imported")).toBeVisible({ timeout: 60_000 });

  await partner.ok("POST /duty", { onDuty: true });
  await company.ping(partner, source("core/geo.ts").shifted(partner.site, 1200, 0));
  const phone = await signedIn(partner, { at: null });
  for (const words of [
    "15 cars at one place",
    "1.2 km away",
    "Mon–Sat, 5:00 – 8:00 am",
    "₹270.00 a day",
  ]) {
    await phone.sees(words);
  }
  await phone.tap("Accept");
  await phone.lacks("₹270.00 a day");
  await phone.sees("Sample Towers 1");
  const jobs = (await partner.all("/jobs")).filter(
    ({ date, slotEnd }) => date === TOMORROW && slotEnd <= "08:00",
  );
  expect(jobs).toHaveLength(15);
});

test("a corrected plate, a holiday and a stop each take five actions at most, and reach the phone", async ({
  company,
  desk,
  signedIn,
}) => {
  const { partners } = await sampleCompany(company, { cars: 2 });
  const phone = await signedIn(partners[0]);
  await openSubscriptions(desk);
  async function fromSearch(search, ...actions) {
    await desk.page.getByRole("searchbox").fill(search);
    await expect(desk.button(/^KA /)).toHaveCount(2);
    await desk.tap(/Daily exterior clean/);
    for (const action of actions)
      await (typeof action === "string" ? desk.tap(action) : desk.fill(action));
    await desk.sees("This car's other subscription");
    await phone.pass(1);
  }

  await fromSearch("1037", "Edit", { Plate: "ka 00 aa 7777" }, "Save");
  await phone.sees(/Changed, .*7777/);
  await desk.tap("Back");

  await fromSearch("7777", "Pause", { "Dates with no cleaning": "10 to 18 Mar" }, "Pause");
  await phone.sees(/Not needed on .*7777/);
  await desk.tap("Resume");
  await desk.lacks(/^Paused Wed/);
  await desk.tap("Back");

  await fromSearch("7777", "Stop", "Stop subscription");
  await desk.sees("Stopped");
  const live = (await partners[0].all("/jobs")).filter(
    ({ plate, endedAt }) => plate.endsWith("7777") && !endedAt,
  );
  expect(live.map(({ date }) => date)).toEqual([company.today()]);
});

test("staff add a site and a car, and propose the site's cars together", async ({
  company,
  desk,
}) => {
  const partner = await company.partner({ fullName: "Ravi Kumar" });
  await openSubscriptions(desk);
  await desk.tap("Sites");
  await desk.tap("New site");
  await desk.fill({ Name: "Lakeside", Address: "1 Lake Road", "Map pin": "12.97, 77.59" });
  await desk.tap("Save");
  await desk.tap(/^Lakeside/);
  await desk.tap("New subscription");
  await desk.fill({
    ...{
      "Customer name": "Asha",
      Phone: "98123 45678",
      Make: "Tata",
      Model: "Nexon",
      Plate: "KA01A1",
    },
    ...{ "Time window": "7-7:30 am", "Payout in ₹": "18" },
  });
  await desk.choose("Daily exterior clean");
  await desk.tap("Create subscription");
  await desk.sees("Today, 7:00 – 7:12 am");

  const [site] = await (await company.staff()).all("/staff/sites");
  for (let n = 0; n < 2; n++)
    await subscribe(company, { siteId: site.id, windowStart: "07:00", windowEnd: "07:30" });
  await desk.tap("Back");
  await expect(desk.page.getByRole("checkbox")).toHaveCount(3);
  await desk.choose("Ravi Kumar");
  await desk.tap("Choose those with no partner");
  await desk.tap("Propose 3 cars");
  await desk.sees("1 car would not fit their day");
  expect(await partner.all("/regular-cars")).toHaveLength(3);
});

test("a partner takes a day off, and gives up a car", async ({ company, signedIn }) => {
  const partner = await company.partner();
  const site = await (await company.staff()).ok("POST /staff/sites", siteInput());
  const car = await regularCar(company, partner, { siteId: site.id, plate: "KA01AB1234" });
  const statuses = async () => (await bookingsOf(company, car)).map(({ status }) => status);
  const phone = await signedIn(partner);
  await phone.tap(/^Regular cars/);
  await phone.tap(/^Days off/);
  await phone.role("checkbox", /^Tomorrow.*1 job/).click();
  await confirm(phone, "Take the day off");
  await expect(phone.role("checkbox", /^Tomorrow/)).toBeChecked();
  expect(await statuses()).toEqual(["accepted", "open", "accepted"]);

  await phone.tap("Back");
  await phone.tap("Give up: KA 01 AB 1234");
  await confirm(phone, "Give up");
  await phone.sees("No regular cars");
  expect(await statuses()).toEqual(["open", "open", "open"]);
});

test("a day off waits for that day's unsent work", async ({ company, signedIn }) => {
  const partner = await company.partner();
  const car = await regularCar(company, partner, { endDate: company.today() });
  const phone = await signedIn(partner);
  await phone.openNextJob();
  company.fault = (request, reply) => /\/status$/.test(request.url) && reply.writeHead(500).end();
  await phone.tap("Mark arrived");
  await phone.sees("Arrived");
  await phone.page.goto(`${company.url}/app/days-off`);
  await phone.role("checkbox", /^Today/).click();
  await phone.sees("is not sent yet");
  expect(await bookingsOf(company, car)).toMatchObject([{ status: "accepted" }]);
});
