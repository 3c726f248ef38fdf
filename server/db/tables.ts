import type { Booking } from "core/api/booking";
import type { DeletionRequest, Partner } from "core/api/partner";
import type { StaffNotice } from "core/api/staffNotice";
import type { Payout, WalletEntry } from "core/api/wallet";
import type { Point } from "core/geo";
import type { Outcome } from "core/job/events";
import type { EndedReason } from "core/job/progress";
import type { Instant } from "core/time";
import type { Kysely } from "kysely";

// Columns are text or numbers alone, so a row is the same on SQLite and PostgreSQL.
type Json = string;
type YesOrNo = 0 | 1;

export interface PartnerRow extends Omit<Partner, "idPhotoUrl" | "onDuty"> {
  idPhotoFile: string | null;
  searchText: string;
  cityKey: string;
  approvedAt: Instant | null;
}

/** A booking's times, places and flags are those of its assignment. */
type Step = "accepted" | "arrived" | "started" | "completed";

export interface BookingRow extends Omit<
  Booking,
  "checklist" | "partnerName" | "flags" | `${Step}At` | `${Step}${"Lat" | "Lng"}`
> {
  checklist: Json;
  searchText: string;
  createdAt: Instant;
}

export interface AssignmentRow {
  id: string;
  bookingId: string;
  partnerId: string;
  rev: number;
  /** A `JobProgress`. */
  progress: Json;
  credited: YesOrNo;
  deductionPaise: number | null;
  deductionNote: string | null;
  arrivedLat: number | null;
  arrivedLng: number | null;
  completedLat: number | null;
  completedLng: number | null;
  // The rest follow from the progress, and are here to be indexed.
  endedReason: EndedReason | null;
  endedAt: Instant | null;
  /** When the job leaves the partner's list: `NEVER` while it is unfinished. */
  listedUntil: Instant;
  reviewSince: Instant | null;
  heldPaise: number;
  trackedFrom: Instant | null;
  trackedTo: Instant | null;
  changedAt: Instant;
}

export interface JobEventRow {
  assignmentId: string;
  id: string;
  position: number;
  /** A `JobEvent` as the phone sent it, less its position and the partner's words. */
  event: Json;
  fix: Json | null;
  words: string | null;
  outcome: Outcome;
  photoFile: string | null;
  at: Instant;
  receivedAt: Instant;
}

export interface WalletEntryRow extends Omit<WalletEntry, "plate"> {
  /** Names what the entry is for. It is unique, so nothing is paid or reversed twice. */
  onceKey: string;
  /** Running totals up to this entry: of all entries, and of credits less deductions. */
  balancePaise: number;
  earnedPaise: number;
}

export interface MessageRow {
  id: string;
  /** "all", "city:" and a city's key, or "partner:" and an id. */
  audience: string;
  audienceCity: string | null;
  title: string;
  body: string;
  /** For a system message: its kind and values, which are worded when it is read. */
  template: Json | null;
  urgent: YesOrNo;
  sentBy: string | null;
  createdAt: Instant;
}

export interface Tables {
  format: { version: number };
  partners: PartnerRow;
  credentials: {
    partnerId: string;
    phone: string;
    passwordHash: string;
    resetCodeHash: string | null;
    resetExpiresAt: Instant | null;
  };
  tokens: { hash: string; partnerId: string; expiresAt: Instant };
  auth_codes: {
    hash: string;
    partnerId: string;
    redirectUri: string;
    codeChallenge: string;
    expiresAt: Instant;
  };
  sign_in_tries: { phoneHash: string; tries: number; expiresAt: Instant };
  duty_sessions: { id: string; partnerId: string; startAt: Instant; endAt: Instant | null };
  pings: Point & {
    partnerId: string;
    id: string;
    accuracyM: number;
    at: Instant;
    bookingId: string | null;
  };
  packages: { id: string; name: string; checklist: Json; createdAt: Instant };
  bookings: BookingRow;
  /** Each distinct `searchText` of the bookings, once for each place in it. */
  customer_fragments: { fragment: string; searchText: string };
  assignments: AssignmentRow;
  job_events: JobEventRow;
  payouts: Payout;
  wallet_entries: WalletEntryRow;
  messages: MessageRow;
  inbox: {
    partnerId: string;
    messageId: string;
    urgent: YesOrNo;
    createdAt: Instant;
    readAt: Instant | null;
  };
  staff_notices: Omit<StaffNotice, "partnerName" | "plate">;
  deletion_requests: Omit<DeletionRequest, "waitingFor">;
}

export type Db = Kysely<Tables>;

export const NEVER: Instant = "9999-12-31T00:00:00.000Z";
