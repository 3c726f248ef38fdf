import type { Migration } from "../migration";

/** Messages are ordered by counters, so that a step of the clock hides none. */
export const messages: Migration = (text) => [
  `alter table messages add column serial integer`,
  `update messages set serial = numbered.serial
    from (select id, row_number() over (order by "createdAt", id) as serial
      from messages where template is null) as numbered
    where numbered.id = messages.id`,
  `create index broadcasts_in_order on messages (serial) where serial is not null`,
  `create table broadcast_counter (id integer primary key, serial integer not null)`,
  `insert into broadcast_counter
    select 1, serial from messages where serial is not null order by serial desc limit 1`,

  // A message for one partner now goes straight into their inbox.
  `insert into inbox ("partnerId", "messageId", urgent, "createdAt")
    select substr(audience, 9), id, urgent, "createdAt" from messages where template is not null
    on conflict do nothing`,
  `create table inboxes (
    "partnerId" ${text} primary key references partners (id),
    serial integer not null, size integer not null)`,
  `insert into inboxes
    select id,
      coalesce(
        (select max(serial) from inbox join messages on messages.id = "messageId"
          where "partnerId" = partners.id),
        (select max(serial) from messages
          where serial is not null and messages."createdAt" < partners."approvedAt"),
        0),
      (select count(*) from inbox where "partnerId" = partners.id)
    from partners where "approvedAt" is not null and "deletedAt" is null`,

  `create table numbered_inbox (
    "partnerId" ${text} not null references partners (id), "messageId" ${text} not null,
    position ${text} not null, "bannerUntil" ${text}, "readAt" ${text},
    primary key ("partnerId", "messageId"))`,
  // Of the older urgent messages, only broadcasts keep their banner.
  `insert into numbered_inbox
    select "partnerId", id,
      substr(cast(1000000000 + row_number()
        over (partition by "partnerId" order by inbox."createdAt", id) as text), 2),
      case when inbox.urgent = 1 and template is null then '9999-12-31T00:00:00.000Z' end,
      "readAt"
    from inbox join messages on messages.id = "messageId"`,
  `drop table inbox`,
  `alter table numbered_inbox rename to inbox`,
  `create index inbox_newest on inbox ("partnerId", position)`,
  `create index inbox_unread on inbox ("partnerId", "bannerUntil", "readAt")
    where "readAt" is null`,
];
