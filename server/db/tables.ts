import type { Instant } from "core/time";
import type { Kysely } from "kysely";
import type { AccountTables } from "./tables/accounts";
import type { BookingTables } from "./tables/bookings";
import type { DutyTables } from "./tables/duty";
import type { JobTables } from "./tables/jobs";
import type { MessageTables } from "./tables/messages";
import type { OperationTables } from "./tables/operations";
import type { PackageTables } from "./tables/packages";
import type { SubscriptionTables } from "./tables/subscriptions";
import type { WalletTables } from "./tables/wallet";

export type * from "./tables/accounts";
export type * from "./tables/bookings";
export type * from "./tables/jobs";
export type * from "./tables/wallet";
export type * from "./tables/messages";

export interface Tables
  extends
    AccountTables,
    DutyTables,
    PackageTables,
    SubscriptionTables,
    BookingTables,
    JobTables,
    WalletTables,
    MessageTables,
    OperationTables {}

export type Db = Kysely<Tables>;

export const NEVER: Instant = "9999-12-31T00:00:00.000Z";
