import { withoutWords } from "core/job/progress";
import type { Context } from "../context";
import { readProgress } from "../jobs/storedProgress";
import { partnerAudience } from "../messages/audiences";
import type { Template } from "../messages/template";

// Free text about a person is erased whole. Matching their name would miss its other spellings.

const replaceProgress = (tx: Context, job: { id: string; progress: string }, progress: string) =>
  tx.db
    .updateTable("assignments")
    .set({ progress })
    .where("id", "=", job.id)
    // Another partner's job is not under our lock, and a change to it must not be undone.
    .where("progress", "=", job.progress)
    .execute();

async function eraseFromOwnJobs(tx: Context, partnerId: string) {
  const jobs = await tx.db
    .selectFrom("assignments")
    .select(["id", "progress"])
    .where("partnerId", "=", partnerId)
    .execute();
  for (const job of jobs) {
    const wordless = JSON.stringify(withoutWords(readProgress(job.progress)));
    if (wordless !== job.progress) await replaceProgress(tx, job, wordless);
  }
}

async function eraseFromMessages(tx: Context, partnerId: string, reason: string) {
  const messages = await tx.db
    .selectFrom("messages")
    .select(["id", "template"])
    .where("audience", "=", partnerAudience(partnerId))
    .where("template", "like", '%"reason"%')
    .$narrowType<{ template: string }>()
    .execute();
  for (const { id, template } of messages) {
    const told = JSON.parse(template) as Template;
    if (told.values.reason !== reason) continue;
    const erased = JSON.stringify({ ...told, values: { ...told.values, reason: "–" } });
    await tx.db.updateTable("messages").set({ template: erased }).where("id", "=", id).execute();
  }
}

/** Of every booking that the partner once held, with the copy that its last partner was given. */
async function eraseCancelReasons(tx: Context, partnerId: string) {
  const held = tx.db
    .selectFrom("assignments")
    .select("bookingId")
    .where("partnerId", "=", partnerId);
  const othersJobs = await tx.db
    .selectFrom("assignments")
    .select(["id", "partnerId", "progress"])
    .where("bookingId", "in", held)
    .where("partnerId", "!=", partnerId)
    .where("endedReason", "=", "staff_cancelled")
    .execute();
  for (const job of othersJobs) {
    const progress = readProgress(job.progress);
    if (!progress.cancelReason) continue;
    await replaceProgress(tx, job, JSON.stringify({ ...progress, cancelReason: null }));
    await eraseFromMessages(tx, job.partnerId, progress.cancelReason);
  }
  await tx.db
    .updateTable("bookings")
    .set({ cancelReason: null })
    .where("id", "in", held)
    .where("cancelReason", "is not", null)
    .execute();
}

/** Erases the free text that a column's class cannot describe. */
export async function eraseWords(tx: Context, partnerId: string): Promise<void> {
  await eraseFromOwnJobs(tx, partnerId);
  await eraseCancelReasons(tx, partnerId);
  await tx.db
    .updateTable("payouts")
    .set((eb) => ({ providerRef: eb.ref("bankRef") }))
    .where("partnerId", "=", partnerId)
    .execute();
}
