import { expect } from "@playwright/test";
import { makeJpeg } from "./company";

export const toGeolocation = ({ lat, lng }) => ({ latitude: lat, longitude: lng, accuracy: 10 });

/** What a person can do with the app in one browser. Everything is found by its role and words. */
export function phoneOf(page) {
  const context = page.context();
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  // Screens under the top one stay in the page, hidden from view or from screen readers.
  // What is only announced is not on screen either.
  const inFront = page.locator(':visible:not([aria-hidden="true"] *):not(body > [aria-live])');
  const text = (words) => page.getByText(words).and(inFront);

  const phone = {
    page,
    context,
    role,
    text,
    button: (name) => role("button", name),
    tap: (name) => phone.button(name).first().click(),
    choose: (name) => role("radio", name).click(),
    tab: (name) => role("tab", new RegExp(`^${name}`)).click(),
    sees: (words) => expect(text(words).first()).toBeVisible(),
    lacks: (words) => expect(text(words)).toHaveCount(0),
    moveTo: (point) => context.setGeolocation(toGeolocation(point)),
    loseGps: () => context.setGeolocation(null),
    /** From Today, whether the next job stands alone or leads a round. */
    openNextJob: () => phone.tap(/^(Open job|Continue job|Next job:|Current job:)/),

    async fill(fields) {
      for (const [label, value] of Object.entries(fields)) await role("textbox", label).fill(value);
    },

    async openSignIn(label = "Sign in") {
      const [popup] = await Promise.all([page.waitForEvent("popup"), phone.tap(label)]);
      return popup;
    },

    async signIn({ phone: number, password }, intent = "Sign in") {
      const popup = await phone.openSignIn();
      await popup.getByLabel("Phone number").fill(number);
      await popup.getByLabel("Password", { exact: true }).fill(password);
      await popup.getByRole("button", { name: intent }).click();
      await expect(phone.button("Sign in")).toBeHidden();
    },

    /** The page can be reloaded with no network once its service worker has taken over. */
    async loseSignal() {
      await page.waitForFunction(() => navigator.serviceWorker.controller);
      await context.setOffline(true);
    },
    regainSignal: () => context.setOffline(false),

    async addIdPhoto({ library, idPhoto } = { library: "Choose photo", idPhoto: "ID photo" }) {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), phone.tap(library)]);
      await chooser.setFiles({ name: "id.jpg", mimeType: "image/jpeg", buffer: await makeJpeg() });
      await expect(page.getByLabel(idPhoto, { exact: true })).toBeVisible();
    },

    async apply(fullName) {
      await phone.fill({ "Full name": fullName, City: "bangalore" });
      await phone.addIdPhoto();
      await phone.tap("Send application");
    },

    duty: role("switch", "On duty"),
    async goOnDuty() {
      await phone.duty.click();
      await expect(phone.duty).toBeChecked();
    },

    /** A phone that has just signed in may not have heard yet that it is on duty. */
    async goOffDuty() {
      await expect(phone.duty).toBeChecked();
      await phone.duty.click();
      await expect(phone.duty).not.toBeChecked();
    },

    async shoot(...counts) {
      for (const count of counts) {
        await phone.tap("Take photo");
        await phone.sees(`${count} of 2`);
      }
    },

    /** From an accepted job's page to its checklist. `stuck` says that Start will not get through. */
    async arriveAndStart({ stuck = false } = {}) {
      await phone.tap("Mark arrived");
      await phone.shoot(1, 2);
      await phone.tap("Start");
      await expect(phone.button("Take after photos")).toBeVisible();
      // A Start still on its way when a test moves the clocks would be flagged as a changed clock.
      if (!stuck && (await page.evaluate(() => navigator.onLine)))
        await expect(text(/^Started$/).locator("../..")).toContainText("Sent");
    },

    /** The last tick opens the camera, unless the after photos are taken already. */
    async tickAll() {
      const unticked = page.getByRole("checkbox", { checked: false });
      for (let left = await unticked.count(); left > 0; left--) {
        await unticked.first().click();
        await expect(unticked).toHaveCount(left - 1);
      }
    },

    /** From the checklist to the tap on Complete. */
    async finish() {
      await expect(phone.button("Take after photos")).toBeVisible();
      await phone.tickAll();
      await phone.shoot(1, 2);
      await phone.tap("Complete");
    },

    async signOut(anyway) {
      await phone.tap("Profile");
      await phone.tap("Sign out");
      if (anyway) await phone.tap("Sign out anyway");
      await expect(phone.button("Sign in")).toBeVisible();
    },
  };
  return phone;
}
