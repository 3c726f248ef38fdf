import type { PartOf } from "core/api/calls";
import type { Day, PartnerDay } from "core/api/day";
import { DAY_NEEDS, hasNeed } from "core/day";
import { LIMITS } from "core/limits";
import { problem } from "core/problem";
import { dateOf, type LocalDate } from "core/time";
import type { Context } from "../context";
import { badInput } from "../refusal";
import { endedBy, partnerDays, sumCounts } from "./partnerDays";
import { selectOpen } from "./unassigned";

type Named = Pick<PartnerDay, "partnerId" | "partnerName">;

const names = new Intl.Collator("en-IN");
const byName = (a: Named, b: Named) =>
  names.compare(a.partnerName, b.partnerName) || names.compare(a.partnerId, b.partnerId);

/** A cursor is the id of a page's last partner, who may have no work by now. */
async function partnerAt(ctx: Context, cursor: string): Promise<Named> {
  const partner = await ctx.db
    .selectFrom("partners")
    .select(["id as partnerId", "fullName as partnerName"])
    .where("id", "=", cursor)
    .executeTakeFirst();
  if (!partner) throw badInput({ cursor: problem("bad_cursor") });
  return partner;
}

const countOpen = (ctx: Context, date: LocalDate) =>
  selectOpen(ctx, date)
    .select(({ fn }) => [
      fn.countAll<number>().as("open"),
      fn.countAll<number>().filterWhere("slotEnd", "<=", endedBy(date, ctx.now())).as("ended"),
    ])
    .executeTakeFirstOrThrow();

export async function readDay(
  ctx: Context,
  { date = dateOf(ctx.now()), need, partnerId, cursor }: PartOf<"GET /staff/day", "query">,
): Promise<Day> {
  const after = cursor && (await partnerAt(ctx, cursor));
  const rows = await partnerDays(ctx, date, partnerId);
  const { open, ended } = await countOpen(ctx, date);
  const counts = sumCounts(rows);
  const listed = rows
    .filter((row) => !need || hasNeed(row, need))
    .filter((row) => !after || byName(row, after) > 0)
    .sort(byName);
  const items = listed.slice(0, LIMITS.pageItems);
  const needs = DAY_NEEDS.map((each) => [each, rows.filter((row) => hasNeed(row, each)).length]);
  return {
    items,
    next: listed.length > items.length ? items.at(-1)!.partnerId : null,
    date,
    open,
    totals: { ...counts, total: counts.total + open, partners: rows.length },
    needs: Object.fromEntries(needs),
    undone: ended + counts.late + counts.reported,
  };
}
