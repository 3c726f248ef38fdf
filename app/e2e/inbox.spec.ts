import { randomUUID } from "node:crypto";
import { expect, test } from "./testing/fixtures";

test("a message's page survives a reload, however old the message is", async ({
  company,
  signedIn,
}) => {
  const [staff, partner] = [await company.staff(), await company.partner()];
  const ids = Array.from({ length: 51 }, () => randomUUID());
  for (const [n, id] of ids.entries()) {
    await staff.ok("POST /staff/messages", { id, title: `No. ${n}`, body: "Wait", urgent: false });
  }
  const phone = await signedIn(partner);
  await phone.tab("Inbox, 51 new");
  await phone.tap(/^No\. 50/);
  await phone.loseSignal();
  await phone.page.reload();
  await expect(phone.role("heading", "No. 50")).toBeVisible();

  await phone.regainSignal();
  await phone.page.goto(`${company.url}/app/message?id=${ids[0]}`);
  await expect(phone.role("heading", "No. 0")).toBeVisible();
  await phone.tap("Back");
  await expect(phone.role("tab", "Inbox, 49 new")).toBeVisible();
});
