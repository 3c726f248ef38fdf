import type { Instant } from "../time";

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
