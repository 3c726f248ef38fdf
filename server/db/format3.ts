import { accounts } from "./format3/accounts";
import { bookings } from "./format3/bookings";
import { duty } from "./format3/duty";
import { jobs } from "./format3/jobs";
import { messages } from "./format3/messages";
import { operations } from "./format3/operations";
import { packages } from "./format3/packages";
import { subscriptions } from "./format3/subscriptions";
import { wallet } from "./format3/wallet";
import type { Migration } from "./migration";

const PARTS = [
  accounts,
  duty,
  packages,
  bookings,
  subscriptions,
  jobs,
  wallet,
  messages,
  operations,
];

export const format3: Migration = (text) => PARTS.flatMap((part) => part(text));
