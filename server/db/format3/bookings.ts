import type { Migration } from "../migration";
import { dropMarksFromSearchText } from "../search";

export const bookings: Migration = (text) => [
  ...["siteId", "siteName", "bay", "carColour", "subscriptionId"].map(
    (column) => `alter table bookings add column "${column}" ${text}`,
  ),
  `create unique index bookings_by_subscription on bookings ("subscriptionId", date)
    where "subscriptionId" is not null`,
  `create index bookings_by_plate on bookings (plate, date)`,
  `create index bookings_by_partner on bookings ("partnerId", date, "slotStart", id)
    where "partnerId" is not null`,

  dropMarksFromSearchText("bookings"),
  `drop table customer_fragments`,
  `create table customers ("searchText" ${text} primary key)`,
  `insert into customers select distinct "searchText" from bookings`,
];
