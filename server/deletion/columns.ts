import type { DataKind } from "core/notices/dataKinds";
import type { Tables } from "../db/tables";

/**
 * Every column, classed. A partner's data names its kind in the data-use statement and says what a
 * deletion does with it, and `erase.ts` acts on just that.
 */
export type ColumnClass =
  | { holds: "not_personal" | "customer" }
  | { holds: DataKind; atDeletion: "kept" | "row_removed" | "rewritten" }
  | { holds: DataKind; atDeletion: "blanked"; blank: string | number | null };

const PLAIN: ColumnClass = { holds: "not_personal" };
const CUSTOMER: ColumnClass = { holds: "customer" };
const kept = (holds: DataKind): ColumnClass => ({ holds, atDeletion: "kept" });
const removed = (holds: DataKind): ColumnClass => ({ holds, atDeletion: "row_removed" });
const rewritten = (holds: DataKind): ColumnClass => ({ holds, atDeletion: "rewritten" });
const blanked = (holds: DataKind, blank: string | number | null = null): ColumnClass => ({
  holds,
  atDeletion: "blanked",
  blank,
});

const each = <Name extends string>(kind: ColumnClass, ...names: Name[]) =>
  Object.fromEntries(names.map((name) => [name, kind])) as Record<NoInfer<Name>, ColumnClass>;

/** A table comes after those that it refers to, since a copy is made in this order. */
export const COLUMNS: { [Table in keyof Tables]: Record<keyof Tables[Table], ColumnClass> } = {
  format: { version: PLAIN },
  partners: {
    ...each(PLAIN, "id", "role", "status", "appliedAt", "approvedAt", "deletedAt", "createdAt"),
    ...each(blanked("details", ""), "fullName", "phone", "searchText", "city", "cityKey"),
    ...each(blanked("details"), "rejectReason", "noticeLanguage"),
    ...each(blanked("location"), "lastLat", "lastLng", "lastLocAt"),
    noticeVersion: PLAIN,
    radiusKm: blanked("details", 0),
    authUserId: blanked("sign_in", ""),
    idPhotoFile: blanked("id_photo"),
    dutyStartAt: blanked("duty"),
    pushToken: blanked("messages"),
  },
  credentials: each(
    removed("sign_in"),
    "partnerId",
    "phone",
    "passwordHash",
    "resetCodeHash",
    "resetExpiresAt",
  ),
  // The hash of a random number, which after deletion can only be told that its account is gone.
  tokens: { hash: PLAIN, partnerId: PLAIN, expiresAt: rewritten("sign_in") },
  auth_codes: each(
    removed("sign_in"),
    "hash",
    "partnerId",
    "redirectUri",
    "codeChallenge",
    "expiresAt",
  ),
  sign_in_tries: each(removed("sign_in"), "phoneHash", "tries", "expiresAt"),
  duty_sessions: each(kept("duty"), "id", "partnerId", "startAt", "endAt"),
  pings: each(removed("location"), "partnerId", "id", "lat", "lng", "accuracyM", "at", "bookingId"),
  packages: each(PLAIN, "id", "name", "checklist", "createdAt"),
  bookings: {
    ...each(PLAIN, "id", "packageId", "packageName", "checklist", "payoutAmountPaise", "status"),
    ...each(PLAIN, "date", "slotStart", "slotEnd", "createdAt"),
    ...each(CUSTOMER, "customerName", "customerPhone", "address", "lat", "lng", "searchText"),
    ...each(CUSTOMER, "carMake", "carModel", "plate", "notes", "cancelReason"),
    ...each(kept("work"), "partnerId", "assignmentId", "createdBy"),
  },
  customer_fragments: each(CUSTOMER, "fragment", "searchText"),
  assignments: {
    ...each(PLAIN, "id", "bookingId", "rev", "listedUntil", "changedAt"),
    ...each(kept("work"), "partnerId", "endedReason", "endedAt", "reviewSince"),
    ...each(kept("work"), "trackedFrom", "trackedTo"),
    ...each(kept("pay"), "credited", "heldPaise", "deductionPaise"),
    ...each(blanked("location"), "arrivedLat", "arrivedLng", "completedLat", "completedLng"),
    progress: rewritten("work"),
    // What staff wrote to a partner may well name them.
    deductionNote: blanked("pay"),
  },
  job_events: {
    ...each(PLAIN, "assignmentId", "id", "position"),
    ...each(kept("work"), "event", "outcome", "photoFile", "at", "receivedAt"),
    fix: blanked("location"),
    words: blanked("work"),
  },
  payouts: {
    ...each(kept("pay"), "id", "partnerId", "amountPaise", "status", "createdAt", "updatedAt"),
    providerRef: rewritten("pay"),
    failureReason: blanked("pay"),
  },
  wallet_entries: {
    ...each(kept("pay"), "id", "partnerId", "type", "amountPaise", "onceKey", "createdAt"),
    ...each(kept("pay"), "balancePaise", "earnedPaise", "bookingId", "payoutId"),
    note: blanked("pay"),
  },
  messages: {
    ...each(PLAIN, "id", "audienceCity", "title", "body", "urgent", "sentBy", "createdAt"),
    ...each(removed("messages"), "audience", "template"),
  },
  inbox: each(removed("messages"), "partnerId", "messageId", "urgent", "createdAt", "readAt"),
  staff_notices: {
    ...each(kept("work"), "id", "kind", "partnerId", "bookingId", "createdAt", "handledAt"),
    text: blanked("work"),
  },
  deletion_requests: each(PLAIN, "id", "partnerId", "status", "createdAt"),
};
