import { test as base, expect } from "@playwright/test";
import { HOME, startCompany } from "./company";
import { pauseAfterTaps } from "./pauses";
import { phoneOf, toGeolocation } from "./phone";

export { expect };

export const test = base.extend({
  serverOptions: [{}, { option: true }],

  async company({ serverOptions }, use) {
    const company = await startCompany(serverOptions);
    await use(company);
    company.app.server.closeAllConnections();
    await company.close();
  },

  /** Opens the app in a fresh browser at phone size. An error on any page fails the test. */
  async openPhone({ browser }, use) {
    const contexts = [];
    const errors = [];
    await use(async (server, { at = HOME, prepare, ...options } = {}) => {
      const context = await browser.newContext({
        viewport: { width: 360, height: 640 },
        locale: "en-IN",
        // Not India's, to show that the platform's zone decides.
        timezoneId: "America/Los_Angeles",
        permissions: ["camera", "geolocation"],
        geolocation: at ? toGeolocation(at) : undefined,
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (failure) =>
        errors.push(failure.error().stack || String(failure.error())),
      );
      if (server.clock) await context.clock.install({ time: server.clock.now() });
      await context.addInitScript(pauseAfterTaps);
      const phone = phoneOf(await context.newPage());
      /** Moves both clocks. A call answered in between would look like a changed phone clock. */
      phone.pass = (minutes) => {
        const ms = minutes * 60_000;
        server.paused = context.clock.fastForward(ms).then(() => server.clock.skip(ms));
        return server.paused;
      };
      await prepare?.(phone);
      await phone.page.goto(server.url);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  signedIn: ({ company, openPhone }, use) =>
    use(async (account, options) => {
      const phone = await openPhone(company, options);
      await phone.signIn(account);
      return phone;
    }),

  /** A partner on duty with one accepted job, on that job's page. */
  atJob: ({ company, signedIn }, use) =>
    use(async (options) => {
      const partner = await company.partner({ at: HOME });
      const job = await company.job(partner, { plate: "KA01AB1234" });
      const phone = await signedIn(partner, options);
      await phone.tap("Open job");
      return { partner, job, phone };
    }),
});

export const balanceOf = async (partner) => (await partner.ok("GET /wallet")).balancePaise;

export const statusOf = async (job) => (await job.read()).status;

export const pingsOf = async (company, partner) =>
  (await company.staff()).all(`/staff/partners/${partner.id}/pings`);
