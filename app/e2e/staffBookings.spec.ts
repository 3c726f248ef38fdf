import { HOME } from "./testing/company";
import { confirm, finishedJob, test } from "./testing/desk";
import { expect } from "./testing/fixtures";

test("staff book a subscription, assign one day, take it back and cancel it", async ({
  company,
  desk,
}) => {
  const partner = await company.partner();
  await desk.sees("No bookings yet");
  await desk.tap("New booking");
  await desk.fill({
    "Customer name": "Test Customer",
    Phone: "12345",
    Address: "4 Test Road",
    "Map pin": "12.9716, 77.5946",
    Make: "Tata",
    Model: "Punch",
    Plate: "ka 05-mx 77",
    Date: "11th March 27",
    "Slot start": "9",
    "Slot end": "09.30",
    "Payout in ₹": "120",
  });
  await desk.choose("Interior clean");
  await desk.role("checkbox", "Repeat this booking").click();
  await desk.choose("14 days");
  await desk.role("checkbox", "Sun").click();
  await desk.tap("Create 12 bookings");
  await desk.sees("This is not a phone number");
  await desk.fill({ Phone: "098123 45678" });
  await desk.tap("Create 12 bookings");
  await desk.sees("Book again");
  expect(await (await company.staff()).all("/staff/bookings")).toHaveLength(12);

  await desk.tap("Assign");
  await desk.sees("Test Partner");
  await desk.tap(/Test Partner/);
  await confirm(desk, "Assign");
  await desk.sees("The work");
  expect(await partner.all("/jobs")).toMatchObject([{ date: "2027-03-11", slotStart: "09:00" }]);
  await desk.tap("Reassign");
  await desk.tap(/^Reopen/);
  await confirm(desk, "Reopen");
  await desk.sees("Staff took the job back");
  await desk.tap("Cancel booking");
  await desk.sees("This cannot be undone");
  await desk.fill({ Reason: "The customer is away" });
  await desk.tap("Cancel booking");
  await desk.sees("Booking cancelled");

  await desk.tap("Back");
  await desk.page.getByRole("searchbox").fill("ka05 mx");
  await desk.sees("KA 05 MX 77");
  await desk.choose("Cancelled");
  await expect(desk.button(/KA 05 MX 77/)).toHaveCount(1);
});

test("staff correct a subscription by booking it again and cancelling the old dates at once", async ({
  company,
  desk,
}) => {
  const staff = await company.staff();
  const week = { repeatWeekdays: [1, 2, 3, 4, 5, 6, 7], repeatUntil: "2027-03-16" };
  await company.booking({ ...week, plate: "KA01AB1234", address: "21 Wrong Road" });
  const days = (await staff.all("/staff/bookings")).toReversed();
  const partner = await company.partner();
  await staff.ok(`POST /staff/bookings/${days[2].id}/reassign`, { partnerId: partner.id });
  const openSecondDay = () => desk.page.goto(`${company.url}/app/booking?bookingId=${days[1].id}`);

  await openSecondDay();
  await desk.tap("Book again");
  await desk.fill({ Address: "12 Right Road" });
  await desk.choose("Tomorrow");
  await desk.role("checkbox", "Repeat this booking").click();
  await desk.choose("7 days");
  await desk.tap("Create 7 bookings");
  await desk.sees("7 bookings created");

  await openSecondDay();
  await desk.tap("Cancel booking");
  await desk.role("checkbox", /^Also cancel 5 later dates/).click();
  await desk.sees("The partner is told");
  await desk.fill({ Reason: "Wrong address" });
  await desk.tap("Cancel 6 bookings");
  await desk.sees("6 bookings cancelled");

  const left = (await staff.all("/staff/bookings")).filter(({ status }) => status !== "cancelled");
  expect(left.map(({ address }) => address)).toEqual([
    ...Array(7).fill("12 Right Road"),
    "21 Wrong Road",
  ]);
  expect(await partner.all("/jobs")).toMatchObject([{ cancelReason: "Wrong address" }]);
});

test("staff see the photos, ticks, notes and times of a job that has no flag", async ({
  company,
  desk,
}) => {
  await finishedJob(company, await company.partner({ at: HOME }), { plate: "KA01AB1234" });
  await desk.page.reload();
  await desk.tap(/KA 01 AB 1234/);
  await desk.sees("Start to Complete: 30 min");
  await expect(desk.button(/photo \d$/).locator("img")).toHaveCount(4);
  for (const proof of [
    "Checklist: 3 of 3",
    "Scratch on the left door",
    "Marked arrived",
    "from the pin",
  ]) {
    await desk.sees(proof);
  }
});

test("a mistyped web address gives a message and a way back", async ({ company, desk }) => {
  await desk.sees("No bookings yet");
  for (const path of ["booking", "partner?partnerId=nope"]) {
    await desk.page.goto(`${company.url}/app/${path}`);
    await desk.sees("Something went wrong");
    await desk.tap("Back");
    await desk.sees("No bookings yet");
  }
});

test("a list under another screen draws no more rows, and keeps its place", async ({
  company,
  desk,
}) => {
  for (let booking = 0; booking < 120; booking++) await company.booking();
  await desk.page.reload();
  await desk.sees("KA 01 AB");
  const topRow = () =>
    desk.page.evaluate(() => document.elementFromPoint(180, 200).closest("button")?.textContent);
  const rows = desk.page.getByText("KA 01 AB");
  await desk.page.mouse.move(180, 400);
  await desk.page.mouse.wheel(0, 2000);
  await expect.poll(topRow).toContain("KA 01 AB");
  const before = await topRow();

  await desk.tap("New booking");
  await desk.sees("Edit packages");
  expect(await rows.count()).toBeLessThan(30);
  await desk.tap("Close");
  await expect.poll(topRow).toBe(before);
});
