import type { DutyTables } from "../../db/tables/duty";
import { blanked, type Classed, each, kept, PLAIN, removed } from "./classes";

export const dutyColumns = {
  dutyRev: PLAIN,
  ...each(blanked("duty"), "dutyStartAt", "dutyRenewedAt", "dutyEndedBy", "dutyEndedAt"),
  ...each(blanked("duty"), "dutyBarredAt", "dutyChangeId", "lastHeardAt"),
};

export const duty: Classed<DutyTables> = {
  duty_sessions: each(kept("duty"), "id", "partnerId", "startAt", "endAt"),
  pings: each(removed("location"), "partnerId", "id", "lat", "lng", "accuracyM", "at", "bookingId"),
};
