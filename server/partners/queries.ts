import type { BalancesQuery } from "core/schemas/payout";
import type { PartnersQuery } from "core/schemas/partner";
import type { Context } from "../context";
import { mapPage, newestFirst, pageOf } from "../db/paging";
import { matchesSearch } from "../db/search";
import { found } from "../refusal";
import { balanceColumn } from "../wallet/ledger";
import { staffView } from "./view";

const accounts = (ctx: Context) =>
  ctx.db
    .selectFrom("partners")
    .selectAll()
    .select((eb) => [
      balanceColumn(eb).as("balancePaise"),
      eb
        .exists(
          eb
            .selectFrom("credentials")
            .select("partnerId")
            .whereRef("partnerId", "=", "partners.id"),
        )
        .as("canSignIn"),
    ]);

function partnersMatching(ctx: Context, search?: string) {
  const partners = accounts(ctx).where("role", "=", "partner");
  return search ? partners.where(matchesSearch("searchText", search)) : partners;
}

export async function listPartners(ctx: Context, filter: PartnersQuery) {
  const { status, applied, search, cursor } = filter;
  let query = partnersMatching(ctx, search);
  if (status) query = query.where("status", "=", status).where("deletedAt", "is", null);
  if (applied) query = query.where("appliedAt", applied === "true" ? "is not" : "is", null);
  const page = await pageOf(query, newestFirst("partners"), cursor);
  return mapPage(page, (row) => staffView(row, ctx.now()));
}

/** Everyone who works or is owed money, the largest balance first. */
export async function listBalances(ctx: Context, { search, cursor }: BalancesQuery) {
  const query = ctx.db
    .selectFrom(partnersMatching(ctx, search).as("partners"))
    .selectAll()
    .where((eb) => eb("balancePaise", ">", 0).or("status", "=", "approved"));
  const page = await pageOf(query, { by: ["balancePaise", "id"], direction: "desc" }, cursor);
  return mapPage(page, (row) => staffView(row, ctx.now()));
}

export const partnerForStaff = async (ctx: Context, id: string) =>
  staffView(found(await accounts(ctx).where("id", "=", id).executeTakeFirst()), ctx.now());

export async function idPhotoFileOf(ctx: Context, id: string): Promise<string> {
  const query = ctx.db.selectFrom("partners").select("idPhotoFile").where("id", "=", id);
  return found((await query.executeTakeFirst())?.idPhotoFile);
}
