import { route } from "../http/route";

export const countRoutes = [
  route({
    call: "GET /staff/counts",
    operationId: "countWaiting",
    summary: "How many applicants, flagged jobs and notices wait for staff",
    access: "staff",
    handle({ db }) {
      const count = db.fn.countAll<number>().as("count");
      const applicants = db
        .selectFrom("partners")
        .select(count)
        .where("role", "=", "partner")
        .where("status", "=", "pending")
        .where("appliedAt", "is not", null);
      const flags = db.selectFrom("assignments").select(count).where("reviewSince", "is not", null);
      const notices = db.selectFrom("staff_notices").select(count).where("handledAt", "is", null);
      return db
        .selectNoFrom([applicants.as("applicants"), flags.as("flags"), notices.as("staffNotices")])
        .$narrowType<Record<"applicants" | "flags" | "staffNotices", number>>()
        .executeTakeFirstOrThrow();
    },
  }),
];
