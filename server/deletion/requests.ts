import type { Page } from "core/api/common";
import type { DeletionBlocker, DeletionRequest, StaffDeletionRequest } from "core/api/partner";
import { UNPAID_STATUSES } from "core/api/wallet";
import type { Language } from "core/language";
import type { DeletionStatusInput } from "core/schemas/partner";
import type { InferResult } from "kysely";
import { v7 as newId } from "uuid";
import { type Context, instantNow, withPartner } from "../context";
import { mapPage, newestFirst, ONE, pageOf } from "../db/paging";
import { type Db, NEVER } from "../db/tables";
import { say } from "../http/text";
import { withAccount } from "../partners/status";
import { againstRule, found, requireAsSeen } from "../refusal";
import { handleDeletionNotice, raiseStaffNotice } from "../staffNotices/notices";
import { balanceColumn } from "../wallet/ledger";
import { erasePartner } from "./erase";

const BLOCKERS: DeletionBlocker[] = ["jobs", "gps", "flags", "payouts", "balance", "last_staff"];

/** Each request, with a column for each thing that may stand in its way. */
const selectRequests = (ctx: Context) =>
  ctx.db
    .selectFrom("deletion_requests as request")
    .innerJoin("partners", "partners.id", "request.partnerId")
    .selectAll("request")
    .select(["partners.fullName as partnerName", "partners.phone as partnerPhone"])
    .select((eb) => {
      const jobs = eb
        .selectFrom("assignments")
        .select("rev")
        .whereRef("partnerId", "=", "partners.id")
        .limit(ONE);
      return [
        jobs.where("listedUntil", "=", NEVER).as("jobs"),
        jobs.where("gpsDueAt", "is not", null).as("gps"),
        jobs.where("reviewSince", "is not", null).as("flags"),
        eb
          .selectFrom("payouts")
          .select("amountPaise")
          .whereRef("partnerId", "=", "partners.id")
          .where("payouts.status", "in", UNPAID_STATUSES)
          .limit(ONE)
          .as("payouts"),
        balanceColumn(eb).as("balance"),
        eb
          .and([
            eb("partners.role", "=", "staff"),
            eb.not(
              eb.exists(
                eb
                  .selectFrom("partners as other")
                  .select("other.id")
                  .where("other.role", "=", "staff")
                  .where("other.status", "=", "approved")
                  .whereRef("other.id", "!=", "partners.id"),
              ),
            ),
          ])
          .as("last_staff"),
      ];
    });

function requestView(
  row: InferResult<ReturnType<typeof selectRequests>>[number],
): StaffDeletionRequest {
  const { id, partnerId, partnerName, partnerPhone, status, createdAt } = row;
  const waitingFor = status === "done" ? [] : BLOCKERS.filter((blocker) => row[blocker]);
  return { id, partnerId, partnerName, partnerPhone, status, waitingFor, createdAt };
}

const readRequest = async (ctx: Context, by: "id" | "partnerId", id: string) =>
  requestView(found(await selectRequests(ctx).where(`request.${by}`, "=", id).executeTakeFirst()));

export async function listRequests(
  ctx: Context,
  { partnerId, cursor }: { partnerId?: string; cursor?: string },
): Promise<Page<StaffDeletionRequest>> {
  let query = selectRequests(ctx);
  if (partnerId) query = query.where("request.partnerId", "=", partnerId);
  return mapPage(await pageOf(query, newestFirst("request"), cursor), requestView);
}

/** Always taken. An account has one request, so asking again gives the first. */
export const requestDeletion = (ctx: Context, partnerId: string) =>
  withPartner(ctx, partnerId, async (tx) => {
    const isNew = await tx.db
      .insertInto("deletion_requests")
      .values({ id: newId(), partnerId, status: "received", createdAt: instantNow(tx) })
      .onConflict((repeat) => repeat.column("partnerId").doNothing())
      .returning("id")
      .executeTakeFirst();
    if (isNew) await raiseStaffNotice(tx, "deletion_request", { partnerId });
    return readRequest(tx, "partnerId", partnerId);
  });

type Move = Pick<DeletionRequest, "id" | "partnerId"> & DeletionStatusInput;

const move = (ctx: Context, { id, partnerId, status, seenStatus }: Move, language: Language) =>
  withAccount(ctx, partnerId, async (tx, partner) => {
    const request = await readRequest(tx, "id", id);
    if (request.status === status) return;
    if (request.status === "done") throw againstRule("partner_deleted");
    requireAsSeen(seenStatus, request.status);
    await tx.db.updateTable("deletion_requests").set({ status }).where("id", "=", id).execute();
    if (status !== "done") return;
    if (request.waitingFor.length > 0) {
      const causes = request.waitingFor.map((blocker) =>
        say(language, `server:blockers.${blocker}`),
      );
      throw againstRule("deletion_waits", { waitingFor: causes.join(", ") });
    }
    await erasePartner(tx, partner);
    await handleDeletionNotice(tx, partnerId);
  });

export async function moveRequest(
  ctx: Context,
  id: string,
  input: DeletionStatusInput,
  language: Language,
): Promise<StaffDeletionRequest> {
  const { partnerId } = await readRequest(ctx, "id", id);
  const moveOn = (db: Db) => move({ ...ctx, db }, { id, partnerId, ...input }, language);
  await (input.status === "done" ? ctx.wipeRemnants(moveOn) : moveOn(ctx.db));
  return readRequest(ctx, "id", id);
}
