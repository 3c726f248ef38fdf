import { dateOf, type Instant } from "core/time";
import { inChunks } from "../chunks";
import type { Context } from "../context";
import type { Db } from "../db/tables";

/** The inputs of a write, already checked against its schemas. */
export interface Written {
  params: Record<string, string>;
  body: Record<string, unknown>;
  beganAt: Instant;
}

/** The ids in a body, at any depth: in fields such as `id`, `partnerId` and `bookingIds`. */
function idsIn(value: unknown, name = ""): string[] {
  if (typeof value === "string") return /^id$|Ids?$/.test(name) ? [value] : [];
  if (Array.isArray(value)) return value.flatMap((item) => idsIn(item, name));
  return Object.entries(value ?? {}).flatMap(([key, inner]) => idsIn(inner, key));
}

interface Link {
  partnerId: string | null;
  bookingId?: string | null;
  payoutId?: string;
}

const bookings = (db: Db) => db.selectFrom("bookings").select(["partnerId", "id as bookingId"]);
const payouts = (db: Db) => db.selectFrom("payouts").select(["partnerId", "id as payoutId"]);

async function rowsOf(queries: { execute(): Promise<Link[]> }[]): Promise<Link[]> {
  const links: Link[][] = [];
  for (const query of queries) links.push(await query.execute());
  return links.flat();
}

/** The partners, bookings and payouts that these ids are, or belong to. */
const named = (db: Db, ids: string[]) =>
  rowsOf([
    db.selectFrom("partners").select("id as partnerId").where("id", "in", ids),
    bookings(db).where("id", "in", ids),
    payouts(db).where("id", "in", ids),
    db.selectFrom("assignments").select(["partnerId", "bookingId"]).where("id", "in", ids),
    db.selectFrom("staff_notices").select(["partnerId", "bookingId"]).where("id", "in", ids),
    db.selectFrom("deletion_requests").select("partnerId").where("id", "in", ids),
  ]);

/** A pay run's payouts, and a subscription's bookings that are not yet begun. */
const contained = ({ db, now }: Context, ids: string[]) =>
  rowsOf([
    payouts(db).where("payRunId", "in", ids).where("status", "!=", "failed"),
    bookings(db)
      .where("subscriptionId", "in", ids)
      .where("date", ">=", dateOf(now()))
      .where("status", "in", ["open", "accepted", "cancelled"]),
  ]);

/** The partners who have lost these bookings since then, and whom the bookings no longer name. */
const takenFrom = (db: Db, bookingIds: string[], since: Instant) =>
  db
    .selectFrom("assignments")
    .select("partnerId")
    .where("bookingId", "in", bookingIds)
    .where("endedAt", ">=", since)
    .execute();

const distinct = (ids: (string | null | undefined)[]) => [
  ...new Set(ids.flatMap((id) => id ?? [])),
];

/** What a write was done to. It is read from the request, so that no route has to say. */
export async function subjectsOf(tx: Context, written: Written) {
  const ids = [...Object.values(written.params), ...idsIn(written.body)];
  const links = await inChunks(ids, (some) => named(tx.db, some));
  // A request that names some of a pay run's payouts is about those alone.
  const parts = written.body.payoutIds ? [] : await inChunks(ids, (some) => contained(tx, some));
  const bookingIds = distinct([...links, ...parts].map(({ bookingId }) => bookingId));
  links.push(...(await inChunks(bookingIds, (some) => takenFrom(tx.db, some, written.beganAt))));
  function only(kind: keyof Link) {
    const [first = null, ...others] = distinct(links.map((link) => link[kind]));
    const given = written.body[kind];
    return typeof given === "string" ? given : others.length > 0 ? null : first;
  }
  return {
    partnerId: only("partnerId"),
    bookingId: only("bookingId"),
    payoutId: only("payoutId"),
    subjectIds: distinct([...links, ...parts].flatMap(Object.values)),
  };
}
