import type { InferType } from "yup";
import type { Pay } from "../job/pay";
import type { JobProgress } from "../job/progress";
import type { Language } from "../language";
import type { PayTo } from "../payTo";
import type {
  applicationSchema,
  deletionStatusSchema,
  PartnerEdit,
  partnersQuery,
  partnerStatusSchema,
  profileSchema,
} from "../schemas/partner";
import type { balancesQuery } from "../schemas/payout";
import type { pageQuery, photoQuery } from "../schemas/queries";
import type { Instant, Slot } from "../time";
import type { Page } from "./common";
import type { DutyState } from "./duty";

export const PARTNER_STATUSES = ["pending", "approved", "rejected", "suspended"] as const;
export type PartnerStatus = (typeof PARTNER_STATUSES)[number];

export interface Partner extends DutyState {
  id: string;
  authUserId: string;
  role: "partner" | "staff";
  /** Empty until the application is sent, and after deletion. */
  fullName: string;
  phone: string;
  /** Only for an older account that signs in with another number than `phone`. */
  signInPhone: string | null;
  city: string;
  /** Masked, except for staff. */
  payTo: PayTo | null;
  radiusKm: number;
  idPhotoUrl: string | null;
  status: PartnerStatus;
  /** Why staff rejected or suspended the account, or sent its application back. */
  rejectReason: string | null;
  onDuty: boolean;
  lastLat: number | null;
  lastLng: number | null;
  lastLocAt: Instant | null;
  pushToken: string | null;
  appliedAt: Instant | null;
  /** The notices that the partner was shown when applying. */
  noticeVersion: string | null;
  noticeLanguage: Language | null;
  deletedAt: Instant | null;
  createdAt: Instant;
}

export const DELETION_STATUSES = ["received", "in_progress", "done"] as const;

/** What must be settled before a deletion can be marked done. */
export type DeletionBlocker = "jobs" | "gps" | "flags" | "payouts" | "balance" | "last_staff";

/** `GET /deletion-requests` lists the caller's own. */
export interface DeletionRequest {
  id: string;
  partnerId: string;
  status: (typeof DELETION_STATUSES)[number];
  waitingFor: DeletionBlocker[];
  createdAt: Instant;
}

export interface StaffPartner extends Partner {
  balancePaise: number;
  /** False once a staff account is removed, or anyone's data is deleted. */
  canSignIn: boolean;
  /** When any call last came from their phone. */
  lastHeardAt: Instant | null;
  /** A write that gives it as `seenVersion` is refused if the status or details have changed since. */
  version: string;
}

export interface City {
  name: string;
}

export interface CityCount extends City {
  /** How many approved partners it has. */
  partners: number;
}

export interface PartnerJob extends Slot {
  assignmentId: string;
  bookingId: string;
  plate: string;
  status: JobProgress["status"];
  pay: Pay;
  payoutAmountPaise: number;
}

/** `POST /staff/partners/{id}/reset-code`. The code is shown this once. */
export interface ResetCode {
  code: string;
  expiresAt: Instant;
}

export interface StaffDeletionRequest extends DeletionRequest {
  partnerName: string;
  partnerPhone: string;
}

export interface PartnerCalls {
  "GET /me": { reply: Partner };
  "PATCH /me": { body: InferType<typeof profileSchema>; reply: Partner };
  "PUT /me/id-photo": { bytes: Uint8Array; reply: Partner };
  "POST /application": { body: InferType<typeof applicationSchema>; reply: Partner };
  "GET /partners/{id}/id-photo": { query: InferType<typeof photoQuery>; reply: Uint8Array };
  "GET /staff/partners": { query: InferType<typeof partnersQuery>; reply: Page<StaffPartner> };
  "GET /staff/partners/{id}": { reply: StaffPartner };
  "PATCH /staff/partners/{id}": { body: PartnerEdit; reply: StaffPartner };
  "GET /staff/partners/{id}/jobs": { query: InferType<typeof pageQuery>; reply: Page<PartnerJob> };
  "GET /staff/balances": { query: InferType<typeof balancesQuery>; reply: Page<StaffPartner> };
  "GET /cities": { reply: { items: City[] } };
  "GET /staff/cities": { reply: { items: CityCount[] } };
  "POST /staff/partners/{id}/status": {
    body: InferType<typeof partnerStatusSchema>;
    reply: StaffPartner;
  };
  "GET /deletion-requests": { reply: Page<DeletionRequest> };
  "POST /deletion-requests": { reply: DeletionRequest };
  "POST /staff/partners/{id}/deletion-request": { reply: StaffDeletionRequest };
  "GET /staff/deletion-requests": {
    query: InferType<typeof pageQuery>;
    reply: Page<StaffDeletionRequest>;
  };
  "POST /staff/deletion-requests/{id}/status": {
    body: InferType<typeof deletionStatusSchema>;
    reply: StaffDeletionRequest;
  };
}
