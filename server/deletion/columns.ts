import type { Tables } from "../db/tables";
import { accounts } from "./columns/accounts";
import { bookings } from "./columns/bookings";
import type { Classed } from "./columns/classes";
import { duty } from "./columns/duty";
import { jobs } from "./columns/jobs";
import { messages } from "./columns/messages";
import { operations } from "./columns/operations";
import { packages } from "./columns/packages";
import { subscriptions } from "./columns/subscriptions";
import { wallet } from "./columns/wallet";

/** A table comes after those that it refers to, since a copy is made in this order. */
export const COLUMNS: Classed<Tables> = {
  ...accounts,
  ...duty,
  ...packages,
  ...subscriptions,
  ...bookings,
  ...jobs,
  ...wallet,
  ...messages,
  ...operations,
};
