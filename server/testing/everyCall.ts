import { randomUUID } from "node:crypto";
import { toInstant } from "core/time";
import { HOME, makeJpeg } from "./harness";

/**
 * Makes one of each record for `partner`, and gives a well-formed call to every route that needs a
 * token, by the route's `call`, as the arguments of a client's `call`.
 */
export async function everyCall(server, partner) {
  const staff = await server.staff();
  const jpeg = await makeJpeg();
  const at = toInstant(server.ctx.now());
  const paid = await server.job(partner);
  await paid.perform();
  const job = await server.job(partner);
  const [photo] = (await job.start()).photos;
  await job.send({ type: "report", reason: "No water" });
  const [notice] = await staff.all("/staff/notices");
  const payout = { id: randomUUID(), partnerId: partner.id, amountPaise: 100 };
  await staff.ok("POST /staff/payouts", payout);
  const [message] = await partner.all("/messages");
  const deletion = await partner.ok("POST /deletion-requests");
  const idPhotoFile = `id/${partner.id}/${randomUUID()}.jpg`;
  await server.ctx.photos.put(idPhotoFile, jpeg);
  await server.ctx.db
    .updateTable("partners")
    .set({ idPhotoFile })
    .where("id", "=", partner.id)
    .execute();

  const ids = {
    bookings: job.id,
    partners: partner.id,
    messages: message.id,
    notices: notice.id,
    payouts: payout.id,
    "deletion-requests": deletion.id,
    jobs: job.assignmentId,
    flags: job.assignmentId,
    assignments: job.assignmentId,
    photos: photo.id,
  };
  const fix = { ...HOME, accuracyM: 5, at };
  const inputs = {
    "PATCH /me": [{ radiusKm: 6, pushToken: "token" }],
    "PUT /me/id-photo": [jpeg],
    "POST /application": [{ fullName: "Ravi", phone: "9876543210", city: "Pune", radiusKm: 5 }],
    "POST /duty": [{ onDuty: true, at, clockOffsetMs: 0 }],
    "POST /pings": [{ pings: [{ id: randomUUID(), ...fix }] }],
    "POST /bookings/{id}/status": job
      .stepsCall({ type: "note", text: "Hello" }, { type: "arrive", fix })
      .slice(1),
    "POST /bookings/{id}/photos": job.photoCall("after", jpeg).slice(1),
    "POST /staff/partners/{id}/status": [{ status: "approved" }],
    "POST /staff/packages": [{ id: randomUUID(), name: "Quick", checklist: ["Dust"] }],
    "POST /staff/bookings": [server.bookingInput()],
    "POST /staff/bookings/{id}/reassign": [{ partnerId: partner.id }],
    "POST /staff/bookings/{id}/cancel": [{ reason: "Away" }],
    "POST /staff/flags/clear": [{ assignmentIds: [job.assignmentId] }],
    "POST /staff/flags/{assignmentId}/deduct": [{ amountPaise: 1, note: "Late" }],
    "POST /staff/assignments/{assignmentId}/pay": [{ note: "Travelled" }],
    "POST /staff/messages": [{ id: randomUUID(), title: "Rain", body: "Wait", urgent: true }],
    "POST /staff/payouts": [payout],
    "POST /staff/payouts/{id}/status": [{ status: "processing" }],
    "POST /staff/deletion-requests/{id}/status": [{ status: "in_progress" }],
  };
  const filled = (call) => call.replace(/([\w-]+)\/\{\w+\}/g, (_, kind) => `${kind}/${ids[kind]}`);
  return new Map(
    server.routes
      .filter(({ access }) => access !== "public")
      .map(({ call }) => [call, [filled(call), ...(inputs[call] ?? [])]]),
  );
}
