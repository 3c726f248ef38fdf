import { HOME } from "./testing/company";
import { expect, test } from "./testing/fixtures";

test("Duty hours shows a duty ended offline, after a restart and after reconnecting", async ({
  company,
  signedIn,
}) => {
  const partner = await company.partner({ at: HOME });
  const phone = await signedIn(partner);
  await expect(phone.duty).toBeChecked();
  await phone.tap("Profile");
  await phone.tap("Duty hours");
  await phone.sees("– now");
  await phone.tap("Back");
  await phone.tap("Back");
  await phone.loseSignal();
  await phone.pass(76);
  await phone.goOffDuty();
  await phone.pass(10);
  await phone.page.reload();
  await phone.tap("Profile");
  await phone.tap("Duty hours");
  const hours = /6:0\d\sam – 7:1\d\sam/;
  await phone.sees(hours);
  await phone.sees(/Last updated: Today, 6:0\d\sam/);
  await phone.regainSignal();
  await expect.poll(() => partner.ok("GET /me")).toMatchObject({ onDuty: false });
  await phone.lacks("Last updated");
  await expect(phone.text(hours)).toHaveCount(1);
});
