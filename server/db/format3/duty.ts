import type { Migration } from "../migration";

export const duty: Migration = (text) => [
  `alter table partners add column "dutyRev" integer not null default 0`,
  ...[
    "dutyRenewedAt",
    "dutyEndedBy",
    "dutyEndedAt",
    "dutyBarredAt",
    "dutyChangeId",
    "lastHeardAt",
  ].map((name) => `alter table partners add column "${name}" ${text}`),
  `update partners set "lastHeardAt" = "lastLocAt", "dutyEndedAt" = (
    select max("endAt") from duty_sessions where "partnerId" = partners.id
  ) where "deletedAt" is null`,
];
