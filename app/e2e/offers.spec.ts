import { HOME, shifted } from "./testing/company";
import { loseReply } from "./testing/faults";
import { expect, test } from "./testing/fixtures";
import { inspect } from "./testing/inspect";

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
  loseReply(company, "/accept");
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

test("cars at one place are one card, of which some can be picked, and the partner is told how many they got", async ({
  company,
  signedIn,
}) => {
  const bookings = [];
  for (let car = 0; car < 8; car++)
    bookings.push(await company.booking({ payoutAmountPaise: 18_00 }));
  const partner = await company.partner({ at: HOME });
  const phone = await signedIn(partner);
  await phone.tab("Offers");
  await phone.sees("8 cars at one place");
  await phone.sees("₹144.00");
  await inspect(phone.page, "offers-run");
  await phone.tap("Choose some");
  await phone.page.getByRole("checkbox").last().click();
  await phone.sees("₹126.00");
  await inspect(phone.page, "offers-picking");
  await (await company.partner({ at: HOME })).ok(`POST /bookings/${bookings[2].id}/accept`);
  await phone.tap("Accept 7 cars");
  await phone.sees("You got 6 of the 7 cars.");
  expect(await partner.all("/jobs")).toHaveLength(6);
  await expect(phone.button("Accept")).toBeEnabled();
});

test("a card that a refresh has just moved takes no tap, and one whose slot has ended says so", async ({
  company,
  signedIn,
}) => {
  const nearest = await company.booking({ payoutAmountPaise: 501_00 });
  await company.booking({
    ...shifted(HOME, 900, 0),
    payoutAmountPaise: 50_00,
    slotStart: "06:00",
    slotEnd: "06:05",
  });
  const phone = await signedIn(await company.partner({ at: HOME }));
  await phone.tab("Offers");
  await phone.sees("₹501.00");
  await (await company.partner({ at: HOME })).ok(`POST /bookings/${nearest.id}/accept`);
  // Watched in the page, since the pause is over before a slow test could look.
  await phone.page.evaluate(() => {
    new MutationObserver(() => {
      if (!document.body.textContent.includes("₹501.00"))
        window.firstState ??=
          document.querySelector("[role=group] [data-testid=pill]").ariaDisabled ?? "false";
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  await phone.pass(6);
  await phone.lacks("₹501.00");
  expect(await phone.page.evaluate(() => window.firstState)).toBe("true");
  await phone.sees("This slot has already ended");
  await expect(phone.button("Accept")).toBeEnabled();
});
