import type { InferType } from "yup";
import type { staffNoticesQuery } from "../schemas/staffNotice";
import type { Instant } from "../time";
import type { Page } from "./common";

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

export interface StaffNoticeCalls {
  "GET /staff/notices": { query: InferType<typeof staffNoticesQuery>; reply: Page<StaffNotice> };
  "POST /staff/notices/{id}/handled": { reply: StaffNotice };
}
