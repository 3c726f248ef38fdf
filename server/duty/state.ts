import type { DutyState } from "core/api/duty";
import type { Context } from "../context";
import type { PartnerRow } from "../db/tables";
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

export async function saveDuty(tx: Context, partner: PartnerRow, columns: Partial<DutyColumns>) {
  const changes = { ...columns, dutyRev: partner.dutyRev + 1 };
  await tx.db.updateTable("partners").set(changes).where("id", "=", partner.id).execute();
  return { ...partner, ...changes };
}
