import { randomUUID } from "node:crypto";
import { toInstant } from "core/time";
import { accounts } from "./calls/accounts";
import { bookings } from "./calls/bookings";
import { broadcast } from "./calls/broadcast";
import { duty } from "./calls/duty";
import { jobs } from "./calls/jobs";
import { operations } from "./calls/operations";
import { subscriptions } from "./calls/subscriptions";
import { wallet } from "./calls/wallet";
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
  const records = { server, staff, partner, job, paid, payout, jpeg, at, fix };
  const inputs = { "POST /offers/accept": [{ bookingIds: [job.id] }] };
  // A feature may make more records, and gives their `ids` and the `inputs` of its own calls.
  for (const feature of [
    accounts,
    duty,
    bookings,
    jobs,
    wallet,
    broadcast,
    subscriptions,
    operations,
  ]) {
    const more = await feature(records);
    Object.assign(ids, more.ids);
    Object.assign(inputs, more.inputs);
  }
  const filled = (call) => call.replace(/([\w-]+)\/\{\w+\}/g, (_, kind) => `${kind}/${ids[kind]}`);
  return new Map(
    server.routes
      .filter(({ access }) => access !== "public")
      .map(({ call }) => [call, [filled(call), ...(inputs[call] ?? [])]]),
  );
}
