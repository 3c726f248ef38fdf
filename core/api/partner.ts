import type { Language } from "../language";
import type { Instant } from "../time";

export const PARTNER_STATUSES = ["pending", "approved", "rejected", "suspended"] as const;
export type PartnerStatus = (typeof PARTNER_STATUSES)[number];

export interface Partner {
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
  /** When the current duty began. Null off duty. */
  dutyStartAt: Instant | null;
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

/** `GET /staff/partners?status=&search=`, and `/staff/partners/{id}` */
export interface StaffPartner extends Partner {
  balancePaise: number;
}

/** `POST /staff/partners/{id}/reset-code`. The code is shown this once. */
export interface ResetCode {
  code: string;
  expiresAt: Instant;
}

export interface StaffDeletionRequest extends DeletionRequest {
  partnerName: string;
}
