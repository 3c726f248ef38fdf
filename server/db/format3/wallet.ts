import { bankReferenceIn } from "core/bankReference";
import type { MigratingDb, Migration } from "../migration";

async function setBankReferencesApart(db: MigratingDb) {
  const paid = db.selectFrom("payouts").select(["id", "providerRef"]);
  for (const { id, providerRef } of await paid.where("providerRef", "is not", null).execute()) {
    const bankRef = bankReferenceIn(String(providerRef));
    await db.updateTable("payouts").set({ bankRef }).where("id", "=", String(id)).execute();
  }
}

export const wallet: Migration = (text) => [
  // The ledger was ordered by time, which a server's clock can set back.
  `alter table wallet_entries add column position integer not null default 0`,
  `update wallet_entries set position = numbered.position
    from (select id, row_number() over (partition by "partnerId" order by "createdAt") as position
      from wallet_entries) as numbered
    where numbered.id = wallet_entries.id`,
  `drop index wallet_in_order`,
  `alter table wallet_entries drop column "earnedPaise"`,
  `create unique index wallet_in_order on wallet_entries ("partnerId", position)`,
  `create index wallet_by_time on wallet_entries ("partnerId", "createdAt", type, "amountPaise")`,

  `create table pay_runs (id ${text} primary key, "createdAt" ${text} not null)`,
  `create index pay_runs_newest on pay_runs ("createdAt", id)`,
  `alter table payouts add column "payRunId" ${text} references pay_runs (id)`,
  `create index payouts_by_run on payouts ("payRunId", status, "amountPaise")`,

  `alter table payouts add column "bankRef" ${text}`,
  setBankReferencesApart,
  // Earlier deletions left free text in these two places.
  `update payouts set "providerRef" = "bankRef"
    where "partnerId" in (select id from partners where "deletedAt" is not null)`,
  `update bookings set "cancelReason" = null where id in (
    select "bookingId" from assignments
    where "partnerId" in (select id from partners where "deletedAt" is not null))`,
];
