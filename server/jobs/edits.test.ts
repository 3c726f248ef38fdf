import { expect, test } from "vitest";
import { balanceOf, company, HOME, northOfHome } from "../testing/fixtures";

const edit = (staff, { id }, changes) => staff.ok(`PATCH /staff/bookings/${id}`, changes);

test("an edit reaches the phone, and accepted pay rises but never falls", async () => {
  const { server, staff, partner } = await company();
  const job = await server.job(partner);
  const { since } = await partner.ok("GET /jobs");
  await edit(staff, job, { payoutAmountPaise: 600_00 });
  await edit(staff, job, { plate: "KA05ZZ9999", payoutAmountPaise: 300_00 });
  expect(await partner.all(`/jobs?since=${since}`)).toMatchObject([
    { plate: "KA05ZZ9999", payoutAmountPaise: 600_00, rev: job.accepted.rev + 2 },
  ]);
  await job.perform();
  expect(await balanceOf(partner)).toBe(600_00);
});

test("a job passes at any pin that it has had, and forgets them once it is paid", async () => {
  const { server, staff, partner } = await company();
  const job = await server.job(partner);
  const [second, third] = [northOfHome(1000), northOfHome(2000)];
  for (const pin of [second, third]) await edit(staff, job, pin);
  expect(await job.start(HOME)).toMatchObject({ ...third, earlierPins: [HOME, second], flags: [] });
  expect(await job.complete({ at: second })).toMatchObject({ pay: "credited", earlierPins: [] });
});

test("late work keeps the pay and the pin that it had when its assignment ended", async () => {
  const { server, staff, partner } = await company();
  const job = await server.job(partner);
  await staff.ok(`POST /staff/bookings/${job.id}/reassign`, { partnerId: null });
  await edit(staff, job, { ...northOfHome(1000), payoutAmountPaise: 100_00 });
  expect(await job.perform()).toMatchObject({
    flags: [],
    payoutAmountPaise: 500_00,
    earlierPins: [],
  });
});
