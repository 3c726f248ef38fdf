import type { InferType } from "yup";
import type { Language } from "../language";
import type {
  applicationSchema,
  deletionStatusSchema,
  partnersQuery,
  partnerStatusSchema,
  profileSchema,
} from "../schemas/partner";
import type { pageQuery, photoQuery } from "../schemas/queries";
import type { Instant } from "../time";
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
  city: string;
  radiusKm: number;
  idPhotoUrl: string | null;
  status: PartnerStatus;
  /** Why staff rejected or suspended the account. */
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
export type DeletionBlocker = "jobs" | "flags" | "payouts" | "balance" | "last_staff";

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
  /** When any call last came from their phone. */
  lastHeardAt: Instant | null;
}

/** `POST /staff/partners/{id}/reset-code`. The code is shown this once. */
export interface ResetCode {
  code: string;
  expiresAt: Instant;
}

export interface StaffDeletionRequest extends DeletionRequest {
  partnerName: string;
}

export interface PartnerCalls {
  "GET /me": { reply: Partner };
  "PATCH /me": { body: InferType<typeof profileSchema>; reply: Partner };
  "PUT /me/id-photo": { bytes: Uint8Array; reply: Partner };
  "POST /application": { body: InferType<typeof applicationSchema>; reply: Partner };
  "GET /partners/{id}/id-photo": { query: InferType<typeof photoQuery>; reply: Uint8Array };
  "GET /staff/partners": { query: InferType<typeof partnersQuery>; reply: Page<StaffPartner> };
  "GET /staff/partners/{id}": { reply: StaffPartner };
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
