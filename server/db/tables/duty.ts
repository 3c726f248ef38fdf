import type { Point } from "core/geo";
import type { Instant } from "core/time";

export interface DutyTables {
  duty_sessions: { id: string; partnerId: string; startAt: Instant; endAt: Instant | null };
  pings: Point & {
    partnerId: string;
    id: string;
    accuracyM: number;
    at: Instant;
    bookingId: string | null;
  };
}
