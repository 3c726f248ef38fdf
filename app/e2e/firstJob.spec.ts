import { once } from "node:events";
import { HOME, PASSWORD, runCommand, serveCommand } from "./testing/company";
import { confirm, DESK } from "./testing/desk";
import { expect, test } from "./testing/fixtures";

test("an empty database becomes a credited job, through the command and the screens", async ({
  openPhone,
}, info) => {
  const env = { DATA_DIR: info.outputPath("data") };
  const adding = runCommand(["add-staff", "--phone", "98450 00001", "--name", "Test Staff"], env);
  adding.stdin.end(`${PASSWORD}\n`);
  expect(await once(adding, "exit")).toEqual([0, null]);
  const server = await serveCommand("serve", env);

  try {
    const phone = await openPhone(server);
    await phone.signIn({ phone: "9845000002", password: PASSWORD }, "Create account");
    await phone.apply("Test Applicant");
    await phone.sees("Awaiting approval");

    const desk = await openPhone(server, { viewport: DESK });
    await desk.signIn({ phone: "+91 98450-00001", password: PASSWORD });
    await desk.tab("Partners");
    await desk.tap(/Test Applicant/);
    await desk.tap("Approve");
    await desk.sees("is approved");
    await desk.tap("Back");
    await desk.tab("Bookings");
    await desk.tap("New booking");
    await desk.fill({
      "Customer name": "Mrs. Test Customer",
      Phone: "098450 00003",
      Address: "12 Test Street",
      "Map pin": `https://www.google.com/maps/@${HOME.lat},${HOME.lng},17z`,
      Make: "Tata",
      Model: "Nexon",
      Plate: "ka-01 ab 1234",
      Date: new Date().toLocaleDateString("en-IN", { timeZone: "Asia/Kolkata" }),
      "Slot start": "12 am",
      "Slot end": "11:59 pm",
      "Payout in ₹": "₹ 1,250.5",
    });
    await desk.choose("Daily exterior clean");
    await desk.tap("Create booking");
    await desk.sees("Booking created");

    await phone.page.reload();
    await phone.goOnDuty();
    await phone.tab("Offers");
    await phone.tap("Accept");
    await phone.sees("The job is yours");
    await phone.tab("Today");
    await phone.tap("Open job");
    await phone.sees(/^Test$/);
    await phone.sees("•••••• 0003");
    await phone.arriveAndStart();
    await phone.finish();
    // This server runs on the real clock, so the job is too fast and staff must clear it.
    await phone.tap("Complete anyway");
    await phone.sees("₹1,250.50 under review");

    await desk.page.goto(server.url);
    await desk.tab("Flags");
    await desk.tap("Clear");
    await confirm(desk, "Clear");
    await desk.sees("Nothing to review");
    await phone.page.reload();
    await phone.sees("₹1,250.50 added to your wallet");
  } finally {
    await server.close();
  }
});
