import type { InferType } from "yup";
import type { dutySchema, pingsSchema } from "../schemas/duty";
import type { pageQuery } from "../schemas/queries";
import type { Instant } from "../time";
import type { Page } from "./common";
import type { Partner } from "./partner";

/** `partner` is the duty switch, on any of their phones. */
export type DutyEnd = "partner" | "sign_out" | "suspension" | "reset_code" | "time_limit";

export interface DutyState {
  /** When the current duty began. Null off duty. */
  dutyStartAt: Instant | null;
  /** Rises whenever duty starts or ends, so that a phone can tell new word from old. */
  dutyRev: number;
  /** What ended the last duty. Null on duty. */
  dutyEndedBy: DutyEnd | null;
}

/** `GET /duty-sessions` lists them, newest first. */
export interface DutySession {
  id: string;
  partnerId: string;
  startAt: Instant;
  endAt: Instant | null;
}

export interface LocationPing {
  id: string;
  partnerId: string;
  lat: number;
  lng: number;
  accuracyM: number;
  at: Instant;
  bookingId: string | null;
}

export interface DutyCalls {
  "POST /duty": { body: InferType<typeof dutySchema>; reply: Partner };
  "POST /pings": { body: InferType<typeof pingsSchema>; reply: { kept: number } };
  "GET /duty-sessions": { query: InferType<typeof pageQuery>; reply: Page<DutySession> };
  "GET /staff/partners/{id}/duty-sessions": {
    query: InferType<typeof pageQuery>;
    reply: Page<DutySession>;
  };
  "GET /staff/partners/{id}/pings": {
    query: InferType<typeof pageQuery>;
    reply: Page<LocationPing>;
  };
}
