import type { AuthCalls } from "./auth";
import type { BookingCalls } from "./booking";
import type { BroadcastCalls } from "./broadcast";
import type { PublicCalls } from "./common";
import type { CountCalls } from "./counts";
import type { DayCalls } from "./day";
import type { DutyCalls } from "./duty";
import type { ExportCalls } from "./exports";
import type { FlagCalls } from "./flag";
import type { HistoryCalls } from "./history";
import type { JobCalls } from "./job";
import type { MemberCalls } from "./member";
import type { MessageCalls } from "./message";
import type { OfferCalls } from "./offer";
import type { PartnerCalls } from "./partner";
import type { PayRunCalls } from "./payRun";
import type { RestoreCalls } from "./restore";
import type { RouteCalls } from "./route";
import type { StaffNoticeCalls } from "./staffNotice";
import type { SubscriptionCalls } from "./subscription";
import type { WalletCalls } from "./wallet";

/**
 * Every call of the HTTP interface, with its `query`, `header`, `body` or `bytes`, and its `reply`.
 * The server's routes, the app's requests and the OpenAPI replies are all typed by it.
 */
export interface Api
  extends
    PublicCalls,
    AuthCalls,
    PartnerCalls,
    DutyCalls,
    OfferCalls,
    JobCalls,
    RouteCalls,
    WalletCalls,
    MessageCalls,
    BroadcastCalls,
    BookingCalls,
    FlagCalls,
    StaffNoticeCalls,
    CountCalls,
    MemberCalls,
    ExportCalls,
    SubscriptionCalls,
    DayCalls,
    HistoryCalls,
    PayRunCalls,
    RestoreCalls {}

export type CallName = keyof Api;
export type ReadName = Extract<CallName, `GET ${string}`>;
export type WriteName = Exclude<CallName, ReadName>;

export type Method = "GET" | "POST" | "PUT" | "PATCH";

export type ReplyOf<Name extends CallName> = Api[Name]["reply"];

export type PartOf<Name extends CallName, Part extends string> = Part extends keyof Api[Name]
  ? Api[Name][Part]
  : undefined;

export type ParamOf<Path> = Path extends `${string}{${infer Param}}${infer Rest}`
  ? Param | ParamOf<Rest>
  : never;
