import type { Migration } from "../migration";
import { subscribeStoredSeries } from "./series";

export const subscriptions: Migration = (text) => [
  `create table sites (
    id ${text} primary key, name ${text} not null, "searchText" ${text} not null unique,
    address ${text} not null, lat double precision not null, lng double precision not null,
    rev integer not null, "createdAt" ${text} not null)`,

  `create table subscriptions (
    id ${text} primary key, rev integer not null, "customerName" ${text} not null,
    "customerPhone" ${text} not null, "carMake" ${text} not null, "carModel" ${text} not null,
    "carColour" ${text}, plate ${text} not null, "searchText" ${text} not null,
    "siteId" ${text} references sites (id), "siteName" ${text}, address ${text} not null,
    lat double precision not null, lng double precision not null, bay ${text},
    "packageId" ${text} not null references packages (id), weekdays ${text} not null,
    "windowStart" ${text} not null, "windowEnd" ${text} not null,
    "payoutAmountPaise" bigint not null, "startDate" ${text} not null, "endDate" ${text},
    pauses ${text} not null, notes ${text}, "partnerId" ${text} references partners (id),
    "partnerAnswer" ${text}, stopped integer not null, "keepsSlot" integer not null,
    "repeatedFrom" ${text}, "withheldDates" ${text} not null, "madeOn" ${text} not null,
    "createdBy" ${text} not null references partners (id), "createdAt" ${text} not null)`,
  // With the search text, so that a search reads the index alone until it has a hit.
  `create index subscriptions_by_plate on subscriptions (plate, id, "searchText")`,
  `create index subscriptions_by_phone on subscriptions ("customerPhone")`,
  `create index subscriptions_by_site on subscriptions ("siteId", plate, id)`,
  `create index subscriptions_by_partner on subscriptions ("partnerId", plate, id)`,
  `create index subscriptions_by_end on subscriptions ("endDate", id, "madeOn")`,
  `create table subscriptions_lock (id integer primary key)`,

  `create table days_off (
    "partnerId" ${text} not null references partners (id), date ${text} not null,
    primary key ("partnerId", date))`,

  subscribeStoredSeries,
];
