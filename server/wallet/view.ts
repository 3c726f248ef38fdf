import type { StaffPayout } from "core/api/wallet";
import type { InferResult } from "kysely";
import type { Context } from "../context";
import { readPayTo } from "../partners/view";

export const namedPayouts = (ctx: Context) =>
  ctx.db
    .selectFrom("payouts")
    .innerJoin("partners", "partners.id", "payouts.partnerId")
    .selectAll("payouts")
    .select(["partners.fullName as partnerName", "partners.phone as partnerPhone"])
    .select(["partners.deletedAt as partnerDeletedAt", "partners.payTo"]);

export const staffPayoutView = (
  row: InferResult<ReturnType<typeof namedPayouts>>[number],
): StaffPayout => ({ ...row, payTo: readPayTo(row) });
