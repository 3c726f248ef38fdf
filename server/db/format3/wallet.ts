import type { Migration } from "../migration";

export const wallet: Migration = () => [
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
];
