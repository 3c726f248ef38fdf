import { withoutWords } from "core/job/progress";
import { formatPlate } from "core/plate";
import { type Context, instantNow } from "../context";
import { loadAssignment, saveProgress } from "../jobs/assignments";
import { partnerAudience } from "../messages/audiences";
import type { Template } from "../messages/template";

const NO_PLACES_OR_NOTES = {
  arrivedLat: null,
  arrivedLng: null,
  completedLat: null,
  completedLng: null,
  deductionNote: null,
  payNote: null,
};

/** A job keeps its times and its pay. It loses whatever shows the car or tells where it stood. */
export async function eraseFromJob(tx: Context, id: string): Promise<void> {
  const job = await loadAssignment(tx, id);
  const progress = { ...withoutWords(job.progress), photos: [], earlierPins: [] };
  if (job.listedUntil > instantNow(tx)) {
    // As a change, so that the phone's copy is replaced.
    await saveProgress(tx, job, progress, NO_PLACES_OR_NOTES);
  } else {
    const columns = { ...NO_PLACES_OR_NOTES, progress: JSON.stringify(progress) };
    await tx.db.updateTable("assignments").set(columns).where("id", "=", id).execute();
  }

  const events = tx.db.selectFrom("job_events").select("photoFile").where("assignmentId", "=", id);
  // Before the commit, so that a crash cannot leave an erased customer's photos.
  for (const { photoFile } of await events.execute())
    if (photoFile) await tx.photos.remove(photoFile);
  await tx.db
    .updateTable("job_events")
    .set({ fix: null, lastFix: null, words: null, photoFile: null, pixelHash: null })
    .where("assignmentId", "=", id)
    .execute();
}

/** What partners and staff wrote about these bookings may name the customer, so it goes whole. */
export async function eraseNotes(tx: Context, partnerIds: string[], bookingIds: string[]) {
  await tx.db
    .updateTable("staff_notices")
    .set({ text: null })
    .where("partnerId", "in", partnerIds)
    .where("bookingId", "in", bookingIds)
    .execute();
  return tx.db
    .updateTable("wallet_entries")
    .set({ note: null })
    .where("partnerId", "in", partnerIds)
    .where("bookingId", "in", bookingIds)
    .execute();
}

export async function eraseFromMessages(tx: Context, partnerIds: string[], plate: string) {
  const painted = formatPlate(plate);
  const messages = await tx.db
    .selectFrom("messages")
    .select(["id", "template"])
    .where("audience", "in", partnerIds.map(partnerAudience))
    .where("template", "like", `%${painted}%`)
    .execute();
  for (const message of messages) {
    const { values, ...rest } = JSON.parse(message.template!) as Template;
    const plates = String(values.plate).split(", ");
    if (!plates.includes(painted)) continue;
    const left = plates.map((each) => (each === painted ? "…" : each)).join(", ");
    const template = JSON.stringify({ ...rest, values: { ...values, plate: left, reason: "…" } });
    await tx.db.updateTable("messages").set({ template }).where("id", "=", message.id).execute();
  }
}
