import type { HistoryDetails } from "core/api/history";
import { BATCH_ROWS } from "../db/database";
import type { Db } from "../db/tables";

/** The inputs of a write, already checked against its schemas. */
export interface Written {
  params: Record<string, string>;
  body: Record<string, unknown>;
}

/** Each id in the request: in its path, and in fields such as `id`, `partnerId` and `bookingIds`. */
function idsIn({ params, body }: Written): string[] {
  const named = Object.entries(body).filter(([name]) => /^id$|Ids?$/.test(name));
  const ids = [...Object.values(params), ...named.flatMap(([, value]) => value)];
  return ids.filter((id) => typeof id === "string");
}

interface Link {
  partnerId: string | null;
  bookingId?: string | null;
  payoutId?: string;
}

/** The partners, bookings and payouts that these ids are, or belong to. */
async function linksOf(db: Db, ids: string[]): Promise<Link[]> {
  const queries = [
    db.selectFrom("partners").select("id as partnerId").where("id", "in", ids),
    db.selectFrom("bookings").select(["partnerId", "id as bookingId"]).where("id", "in", ids),
    db.selectFrom("payouts").select(["partnerId", "id as payoutId"]).where("id", "in", ids),
    db.selectFrom("assignments").select(["partnerId", "bookingId"]).where("id", "in", ids),
    db.selectFrom("staff_notices").select(["partnerId", "bookingId"]).where("id", "in", ids),
    db.selectFrom("deletion_requests").select("partnerId").where("id", "in", ids),
  ];
  const links: Link[][] = [];
  for (const query of queries) links.push(await query.execute());
  return links.flat();
}

/** What a write was done to. It is read from the request, so that no route has to say. */
export async function subjectsOf(db: Db, written: Written) {
  const ids = idsIn(written);
  const links: Link[] = [];
  for (let from = 0; from < ids.length; from += BATCH_ROWS) {
    links.push(...(await linksOf(db, ids.slice(from, from + BATCH_ROWS))));
  }
  const all = (kind: keyof Link) => [...new Set(links.flatMap((link) => link[kind] ?? []))];
  const only = (kind: keyof Link) => (all(kind).length === 1 ? all(kind)[0]! : null);
  const { status, amountPaise = written.body.payoutAmountPaise } = written.body;
  const details: HistoryDetails = {
    partnerId: only("partnerId"),
    bookingId: only("bookingId"),
    payoutId: only("payoutId"),
    status: typeof status === "string" ? status : null,
    amountPaise: typeof amountPaise === "number" ? amountPaise : null,
  };
  return { details, subjectIds: [...all("partnerId"), ...all("bookingId"), ...all("payoutId")] };
}
