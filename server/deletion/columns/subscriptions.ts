import type { SubscriptionTables } from "../../db/tables/subscriptions";
import { blanked, type Classed, CUSTOMER, each, kept, PLAIN, removed } from "./classes";

export const subscriptions: Classed<SubscriptionTables> = {
  sites: each(PLAIN, "id", "name", "address", "lat", "lng", "searchText", "rev", "createdAt"),
  subscriptions: {
    ...each(PLAIN, "id", "rev", "packageId", "payoutAmountPaise", "createdAt", "madeOn"),
    ...each(PLAIN, "weekdays", "windowStart", "windowEnd", "startDate", "endDate", "pauses"),
    ...each(PLAIN, "stopped", "keepsSlot", "repeatedFrom", "withheldDates"),
    ...each(CUSTOMER, "customerName", "customerPhone", "searchText", "notes"),
    ...each(CUSTOMER, "siteId", "siteName", "address", "lat", "lng", "bay"),
    ...each(CUSTOMER, "carMake", "carModel", "carColour", "plate"),
    ...each(blanked("regular"), "partnerId", "partnerAnswer"),
    createdBy: kept("work"),
  },
  days_off: each(removed("regular"), "partnerId", "date"),
  subscriptions_lock: each(PLAIN, "id"),
};
