import { HOME } from "./testing/company";
import { expect, test } from "./testing/fixtures";

test("offline, Accept is disabled under a banner and is never sent later", async ({
  company,
  signedIn,
}) => {
  await company.booking();
  const partner = await company.partner({ at: HOME });
  const phone = await signedIn(partner);
  await phone.tab("Offers");
  await expect(phone.button("Accept")).toBeEnabled();
  await phone.loseSignal();
  await phone.sees("Offline");
  await expect(phone.button("Accept")).toBeDisabled();
  await phone.button("Accept").click({ force: true });

  await phone.regainSignal();
  await expect(phone.button("Accept")).toBeEnabled();
  expect(await partner.all("/jobs")).toEqual([]);
});

test("when the reply to Accept is lost, the app learns that it won before it speaks", async ({
  company,
  signedIn,
}) => {
  await company.booking();
  const phone = await signedIn(await company.partner({ at: HOME }));
  company.fault = (request, reply) => {
    if (request.url.endsWith("/accept")) reply.end = () => request.socket.destroy();
  };
  await phone.tab("Offers");
  await phone.tap("Accept");
  await phone.sees("The job is yours.");
});

test("an offer that overlaps an accepted job says so before the tap", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner({ at: HOME });
  await company.job(partner, { slotStart: "07:00", slotEnd: "07:30" });
  await company.booking({ slotStart: "07:15", slotEnd: "07:45" });
  const phone = await signedIn(partner);
  await phone.tab("Offers");
  await phone.sees("Overlaps your 7:00 – 7:30 am job");
  await expect(phone.button("Accept")).toBeDisabled();
});

test("with no position yet, Offers says that it is finding one", async ({ company, signedIn }) => {
  await company.booking();
  const phone = await signedIn(await company.partner(), { at: null });
  await phone.goOnDuty();
  await phone.tab("Offers");
  await phone.sees("Finding your location");
  await phone.moveTo(HOME);
  await expect(phone.button("Accept")).toBeVisible();
});

test("opening Offers on duty reads them once", async ({ company, signedIn }) => {
  await company.booking();
  const phone = await signedIn(await company.partner());
  const pinged = phone.page.waitForResponse(/\/pings$/);
  await phone.goOnDuty();
  await pinged;
  await phone.tap("Profile");
  await phone.sees("Last shared");
  await phone.tap("Back");
  let reads = 0;
  phone.page.on("request", (request) => (reads += request.url().includes("/offers") ? 1 : 0));
  await phone.tab("Offers");
  await expect(phone.button("Accept")).toBeVisible();
  expect(reads).toBe(1);
});
