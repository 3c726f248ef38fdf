import type { PartnerStatusInput } from "core/schemas/partner";
import { type Context, instantNow, inTransaction } from "../context";
import { lockPartners } from "../db/locks";
import type { PartnerRow } from "../db/tables";
import { endDuty } from "../duty/sessions";
import { isActiveStaff } from "../http/access";
import { endAssignment, unfinishedAssignments } from "../jobs/assignments";
import { openInbox } from "../messages/delivery";
import { againstRule, found } from "../refusal";
import { updatePartner } from "./profile";

export async function activeStaffIds(ctx: Context): Promise<string[]> {
  const staff = await ctx.db
    .selectFrom("partners")
    .select("id")
    .where("role", "=", "staff")
    .where("status", "=", "approved")
    .execute();
  return staff.map(({ id }) => id);
}

const isLastStaff = async (ctx: Context, account: PartnerRow): Promise<boolean> =>
  isActiveStaff(account) && (await activeStaffIds(ctx)).length === 1;

/** Like `withPartner`, but locks the staff too, so that two of them cannot remove each other. */
export const withAccount = <Result>(
  ctx: Context,
  id: string,
  work: (tx: Context, account: PartnerRow) => Promise<Result>,
) =>
  inTransaction(ctx, async (tx) => {
    const staff = await activeStaffIds(tx);
    const locked = await lockPartners(tx.db, staff.includes(id) ? staff : [id]);
    return work(tx, found(locked.find((account) => account.id === id)));
  });

export const setPartnerStatus = (
  ctx: Context,
  id: string,
  { status, reason }: PartnerStatusInput,
) =>
  withAccount(ctx, id, async (tx, partner) => {
    if (partner.deletedAt) throw againstRule("partner_deleted");
    if (status === "approved") {
      if (!partner.appliedAt && !partner.approvedAt) throw againstRule("not_applied");
      await openInbox(tx, id);
      const approvedAt = partner.approvedAt ?? instantNow(tx);
      return updatePartner(tx, id, { status, rejectReason: null, approvedAt });
    }
    if (await isLastStaff(tx, partner)) throw againstRule("last_staff");
    await endDuty(tx, id, tx.now());
    for (const assignment of await unfinishedAssignments(tx, id)) {
      await endAssignment(tx, assignment, "suspended", null);
    }
    return updatePartner(tx, id, { status, rejectReason: reason });
  });
