import type { DutyState } from "core/api/duty";
import type { Point } from "core/geo";
import type { Instant } from "core/time";

/** The part of a partner's row that `duty/` writes. */
export interface DutyColumns extends DutyState {
  /** When they went on duty while already on, as on a second phone. An earlier end leaves that duty running. */
  dutyRenewedAt: Instant | null;
  /** When they last went off duty or signed out. */
  dutyEndedAt: Instant | null;
  /** The last suspension or reset code. A duty change dated before it is ignored. */
  dutyBarredAt: Instant | null;
  /** Of their last going on duty, if the phone gave one. */
  dutyChangeId: string | null;
  /** When any call last came from them. */
  lastHeardAt: Instant | null;
}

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
