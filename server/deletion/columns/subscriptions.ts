import type { SubscriptionTables } from "../../db/tables/subscriptions";
import type { Classed } from "./classes";

export const subscriptions: Classed<SubscriptionTables> = {};
