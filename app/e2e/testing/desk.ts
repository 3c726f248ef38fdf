import { test as base } from "./fixtures";

export const DESK = { width: 1280, height: 800 };

/** Answers the open question, whose button may have a namesake on the screen behind it. */
export const confirm = ({ page }, name) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true }).click();

export const test = base.extend({
  /** Staff, signed in. */
  desk: async ({ company, signedIn }, use) => use(await signedIn(await company.staff())),
});

/** A finished job. Done `at` another place than the car, it is flagged. */
export async function finishedJob(company, partner, { at, ...booking } = {}) {
  const job = await company.job(partner, booking);
  await job.start(at);
  await job.send({ type: "note", text: "Scratch on the left door" });
  company.clock.skip(30 * 60_000);
  await job.complete({ at });
  return job;
}
