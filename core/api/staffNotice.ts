import type { Instant } from "../time";

/** `GET /staff/notices?handled=`, newest first, and `POST /staff/notices/{id}/handled` */
export interface StaffNotice {
  id: string;
  kind: "cancellations" | "report" | "deletion_request";
  partnerId: string;
  partnerName: string;
  bookingId: string | null;
  plate: string | null;
  /** The reason that the partner gave. */
  text: string | null;
  createdAt: Instant;
  handledAt: Instant | null;
}
