import type { PartnerStatusInput } from "core/schemas/partner";
import { credentialsOf } from "../auth/accounts";
import { voidCodesIssuedBy } from "../auth/resetCodes";
import { type Context, instantNow, inTransaction } from "../context";
import { lockPartners } from "../db/locks";
import type { PartnerRow } from "../db/tables";
import { endDuty } from "../duty/sessions";
import { isActiveStaff } from "../http/access";
import { endAssignments, unfinishedAssignments } from "../jobs/assignments";
import { openInbox } from "../messages/delivery";
import { againstRule, found, requireAsSeen } from "../refusal";
import { endRegularCars } from "../regularCars/end";
import { updatePartner } from "./rows";
import { versionOf } from "./view";

export async function activeStaffIds(ctx: Context): Promise<string[]> {
  const staff = await ctx.db
    .selectFrom("partners")
    .select("id")
    .where("role", "=", "staff")
    .where("status", "=", "approved")
    .execute();
  return staff.map(({ id }) => id);
}

export async function requireOtherStaff(tx: Context, account: PartnerRow): Promise<void> {
  if (isActiveStaff(account) && (await activeStaffIds(tx)).length === 1) {
    throw againstRule("last_staff");
  }
}

/** Like `withPartner`, but locks the staff too, so that two of them cannot remove each other. */
export const withAccount = <Result>(
  ctx: Context,
  id: string,
  change: (tx: Context, account: PartnerRow) => Promise<Result>,
) =>
  inTransaction(ctx, async (tx) => {
    const staff = await activeStaffIds(tx);
    const locked = await lockPartners(tx.db, staff.includes(id) ? staff : [id]);
    return change(tx, found(locked.find((account) => account.id === id)));
  });

async function approve(tx: Context, account: PartnerRow) {
  const { id, appliedAt, approvedAt } = account;
  if (!appliedAt && !approvedAt) throw againstRule("not_applied");
  if (account.role === "staff" && (await credentialsOf(tx, account.phone))?.partnerId !== id) {
    throw againstRule("member_removed");
  }
  // A tap made offline during the suspension must start nothing.
  if (approvedAt) await endDuty(tx, id, "suspension");
  await openInbox(tx, id);
  await updatePartner(tx, id, { approvedAt: approvedAt ?? instantNow(tx) });
}

/** The applicant gets the form again, with what they typed. */
async function sendBack(tx: Context, account: PartnerRow) {
  if (account.approvedAt) throw againstRule("already_decided");
  if (!account.appliedAt) throw againstRule("not_applied");
  await updatePartner(tx, account.id, { appliedAt: null });
}

async function block(tx: Context, account: PartnerRow) {
  await requireOtherStaff(tx, account);
  if (account.role === "staff") await voidCodesIssuedBy(tx, account.id);
  await endDuty(tx, account.id, "suspension");
  await endRegularCars(tx, account.id);
  await endAssignments(tx, await unfinishedAssignments(tx, account.id), "suspended", null);
}

const DECISIONS = { approved: approve, pending: sendBack, rejected: block, suspended: block };

export const setPartnerStatus = (ctx: Context, id: string, input: PartnerStatusInput) =>
  withAccount(ctx, id, async (tx, account) => {
    if (account.deletedAt) throw againstRule("partner_deleted");
    const { status } = input;
    const rejectReason = (status !== "approved" && input.reason) || null;
    if (status === account.status && rejectReason === account.rejectReason) return;
    requireAsSeen(input.seenVersion, versionOf(account));
    await DECISIONS[status](tx, account);
    await updatePartner(tx, id, { status, rejectReason });
  });
