import { acceptedProgress } from "core/job/progress";
import { at } from "core/testing/jobs";
import { expect, test } from "vitest";
import { pendingPay, withLaterCredits } from "./earnings";

const job = (id, seconds, rest = {}) => ({
  ...acceptedProgress([], at(0)),
  ...{ id, assignmentId: id, status: "completed", completedAt: at(seconds), pay: "credited" },
  ...{ payoutAmountPaise: 500_00, deduction: null, ...rest },
});

const walletWith = (items, next = null) => ({
  ...{ balancePaise: 1000_00, weekPaise: 500_00, monthPaise: 700_00 },
  entries: { items, next },
});

test("a job that was credited after the wallet was read is added, less its deduction", () => {
  const wallet = walletWith([{ bookingId: "listed", createdAt: at(10) }]);
  const jobs = [
    job("listed", 10),
    job("new", 20, { deduction: { amountPaise: 100_00, note: "Streaks" } }),
    job("held", 30, { pay: "under_review" }),
  ];
  expect(withLaterCredits(wallet, jobs, "partner")).toMatchObject({
    ...{ balancePaise: 1400_00, weekPaise: 900_00, monthPaise: 1100_00 },
    entries: {
      items: [{ amountPaise: -100_00 }, { amountPaise: 500_00 }, { bookingId: "listed" }],
    },
  });
});

test("a job whose credit may be on a later page is not counted twice", () => {
  const wallet = walletWith([{ bookingId: "listed", createdAt: at(10) }], "more");
  expect(withLaterCredits(wallet, [job("older", 5)], "partner")).toEqual(wallet);
});

test("each finished job that is not paid yet says what it waits for", () => {
  const waits = { awaitingGps: [{ name: "completion_far" }] };
  const unsent = (type) => [{ event: { type } }];
  const views = [
    { job: job("paid", 1), waiting: [] },
    { job: job("running", 2, { ...waits, pay: "none", status: "in_progress" }), waiting: [] },
    { job: job("offline", 3, { pay: "none" }), waiting: unsent("complete") },
    { job: job("underground", 4, { ...waits, pay: "none" }), waiting: unsent("complete") },
    { job: job("at the gate", 5, { pay: "awaiting_gps" }), waiting: unsent("located") },
    { job: job("held", 6, { pay: "under_review" }), waiting: [] },
  ];
  expect(pendingPay(views).map(({ id, stage }) => `${id}: ${stage}`)).toEqual([
    "held: review",
    "at the gate: unsent",
    "underground: gps",
    "offline: unsent",
  ]);
});
