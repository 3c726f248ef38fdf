import type { DutyTables } from "../../db/tables/duty";
import { type Classed, each, kept, removed } from "./classes";

export const duty: Classed<DutyTables> = {
  duty_sessions: each(kept("duty"), "id", "partnerId", "startAt", "endAt"),
  pings: each(removed("location"), "partnerId", "id", "lat", "lng", "accuracyM", "at", "bookingId"),
};
