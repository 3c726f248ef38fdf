import type { DutyState } from "core/api/duty";
import type { DutyColumns } from "../db/tables/duty";
import { isOnDuty } from "./windows";

/** A new account's. */
export const NO_DUTY: DutyColumns = {
  dutyStartAt: null,
  dutyRev: 0,
  dutyRenewedAt: null,
  dutyEndedBy: null,
  dutyEndedAt: null,
  dutyBarredAt: null,
  dutyChangeId: null,
  lastHeardAt: null,
};

export function dutyStateOf(partner: DutyState, nowMs: number): DutyState {
  const { dutyStartAt, dutyRev, dutyEndedBy } = partner;
  return dutyStartAt && !isOnDuty(partner, nowMs)
    ? { dutyStartAt: null, dutyRev, dutyEndedBy: "time_limit" }
    : { dutyStartAt, dutyRev, dutyEndedBy };
}
