import type { StaffPartner } from "core/api/partner";
import type { PartnersQuery } from "core/schemas/partner";
import type { Context } from "../context";
import { mapPage, newestFirst, ONE, pageOf } from "../db/paging";
import { matchesSearch } from "../db/search";
import type { PartnerRow } from "../db/tables";
import { found } from "../refusal";
import { partnerView } from "./view";

const withBalances = (ctx: Context) =>
  ctx.db
    .selectFrom("partners")
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom("wallet_entries")
        .select("balancePaise")
        .whereRef("partnerId", "=", "partners.id")
        .orderBy("position", "desc")
        .limit(ONE)
        .as("balancePaise"),
    );

const staffView = (
  ctx: Context,
  row: PartnerRow & { balancePaise: number | null },
): StaffPartner => ({
  balancePaise: row.balancePaise ?? 0,
  lastHeardAt: row.lastHeardAt,
  ...partnerView(row, ctx.now()),
});

export async function listPartners(ctx: Context, { status, search, cursor }: PartnersQuery) {
  let query = withBalances(ctx).where("role", "=", "partner");
  if (status) query = query.where("status", "=", status).where("deletedAt", "is", null);
  if (search) query = query.where(matchesSearch("searchText", search));
  const page = await pageOf(query, newestFirst("partners"), cursor);
  return mapPage(page, (row) => staffView(ctx, row));
}

export const partnerForStaff = async (ctx: Context, id: string) =>
  staffView(ctx, found(await withBalances(ctx).where("id", "=", id).executeTakeFirst()));

export async function idPhotoFileOf(ctx: Context, id: string): Promise<string> {
  const query = ctx.db.selectFrom("partners").select("idPhotoFile").where("id", "=", id);
  return found((await query.executeTakeFirst())?.idPhotoFile);
}
