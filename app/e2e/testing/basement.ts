import { source } from "./company";

const basement = source("server/testing/basement.ts");

export const fixNow = ({ clock }, at) => basement.fixNow(clock, at);

/** Does a whole job with no GPS. Without `lastFix`, it is flagged. */
export const performUnderground = ({ clock }, job, lastFix) =>
  basement.performUnderground(job, { advance: clock.skip }, lastFix);

/** Cars at one place, each flagged for having no GPS. */
export async function flaggedVisit(company, partner, cars, booking = {}) {
  const jobs = [];
  for (let car = 0; car < cars; car++) {
    jobs.push(await company.job(partner, { payoutAmountPaise: 18_00, ...booking }));
  }
  for (const job of jobs) await performUnderground(company, job);
}
