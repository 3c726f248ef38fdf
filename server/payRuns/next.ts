import type { NextPayRun, Payee } from "core/api/payRun";
import { PROOF_NOTICE_KINDS } from "core/api/staffNotice";
import type { ExpressionBuilder } from "kysely";
import type { Context } from "../context";
import type { Tables } from "../db/tables";
import { balanceColumn } from "../wallet/ledger";

export const owedPartners = (ctx: Context) =>
  ctx.db
    .selectFrom("partners")
    .select((eb) => ["id", "fullName", "phone", balanceColumn(eb).as("balancePaise")])
    .where("role", "=", "partner")
    .where((eb) => eb(balanceColumn(eb), ">", 0));

export const totalOwed = (payees: Payee[]): number =>
  payees.reduce((sum, payee) => sum + payee.balancePaise, 0);

function hasProofToCheck(eb: ExpressionBuilder<Tables, "partners">) {
  const flagged = eb
    .selectFrom("assignments")
    .select("partnerId")
    .whereRef("partnerId", "=", "partners.id")
    .where("reviewSince", "is not", null);
  const doubted = eb
    .selectFrom("staff_notices")
    .select("partnerId")
    .whereRef("partnerId", "=", "partners.id")
    .where("kind", "in", PROOF_NOTICE_KINDS)
    .where("handledAt", "is", null);
  return eb.or([eb.exists(flagged), eb.exists(doubted)]);
}

export async function nextPayRun(ctx: Context): Promise<NextPayRun> {
  const named = owedPartners(ctx).orderBy("fullName");
  const [payees, withoutPayTo, withProofToCheck] = await Promise.all([
    owedPartners(ctx).execute(),
    named.where("payTo", "is", null).execute(),
    named.where(hasProofToCheck).execute(),
  ]);
  return { count: payees.length, totalPaise: totalOwed(payees), withoutPayTo, withProofToCheck };
}
