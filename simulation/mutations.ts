/** Each rule, an edit that breaks it, the invariants that may then give way, and a seed that shows it. */
export const MUTATIONS = {
  "outcomes in the snapshot": {
    file: "app/outbox/refresher.ts",
    find: "items.reduce(absorbJob, contents)",
    put: "items.map((job) => ({ ...job, outcomes: {} })).reduce(absorbJob, contents)",
    breaks: [4],
    caughtBy: 3,
  },
  "one transaction to absorb": {
    file: "app/outbox/jobSender.ts",
    find: "return store.update((contents) => absorbJob(contents, result.body));",
    put: `await store.update((contents) => absorbJob(contents, { ...result.body, rev: 0 }));
      return store.update((contents) => absorbJob(contents, result.body));`,
    breaks: [4],
    caughtBy: 1,
  },
  "one transaction for each write": {
    file: "app/outbox/store.ts",
    find: "inTransaction(database, runAll)",
    put: "runAll()",
    breaks: [1, 4],
    caughtBy: 4,
  },
  "the rev check": {
    file: "app/outbox/absorb.ts",
    find: "job.rev > lane.snapshot.rev",
    put: "true",
    breaks: [4],
    caughtBy: 7,
  },
  lanes: {
    file: "app/outbox/jobSender.ts",
    find: "bySlot(a.snapshot, b.snapshot))",
    put: "bySlot(a.snapshot, b.snapshot)).slice(0, 1)",
    breaks: [8],
    caughtBy: 3,
  },
  "assignment ids": {
    file: "server/jobs/events.ts",
    find: "const job = await loadOwnAssignment(ctx, partnerId, assignmentId);",
    put: `const booking = await ctx.db.selectFrom("bookings").selectAll().where("id", "=", bookingId)
        .where("partnerId", "=", partnerId).executeTakeFirst();
      const job = await loadOwnAssignment(ctx, partnerId, booking?.assignmentId ?? assignmentId);`,
    breaks: [2],
    caughtBy: 52,
  },
  "late work closing its booking": {
    file: "server/jobs/lateWork.ts",
    find: "if (!job.progress.lateCompletedAt || job.closedBookingAt) return job;",
    put: "return job;",
    breaks: [11],
    caughtBy: 77,
  },
  "the fix after a gap": {
    file: "core/job/pay.ts",
    find: " && !awaitsGps(job);",
    put: ";",
    breaks: [7, 12],
    caughtBy: 18,
  },
  "a limit on awaiting GPS": {
    file: "server/jobs/periodic.ts",
    find: "withoutWaiting(job.progress)",
    put: "job.progress",
    breaks: [13],
    caughtBy: 22,
  },
  "sending again after a restore": {
    file: "app/outbox/restore.ts",
    find: "[...lane.sent, ...lane.waiting]",
    put: "lane.waiting",
    breaks: [1, 3, 4, 14],
    caughtBy: 7,
  },
  tombstones: {
    file: "core/job/apply.ts",
    find: '[event.photoId]: "removed", ',
    put: "",
    breaks: [3, 4],
    caughtBy: 25,
  },
};

/** A Vite plugin that makes the edit as the file is loaded. Nothing on disk changes. */
export const mutating = ({ file, find, put }) => ({
  name: "mutation",
  enforce: "pre",
  transform(source, path) {
    if (!path.endsWith(`/${file}`)) return null;
    if (!source.includes(find)) throw new Error(`${file} no longer holds: ${find}`);
    return { code: source.replace(find, put), map: null };
  },
});
