import { parse } from "node:path";
import type { Partner, StaffPartner } from "core/api/partner";
import { maskPayTo, type PayTo } from "core/payTo";
import type { SqlBool } from "kysely";
import { digestOf } from "../auth/secrets";
import type { PartnerRow } from "../db/tables";
import { dutyStateOf } from "../duty/state";

export const readPayTo = ({ payTo }: Pick<PartnerRow, "payTo">): PayTo | null =>
  payTo ? JSON.parse(payTo) : null;

export const canWork = (partner?: Pick<PartnerRow, "role" | "status">): boolean =>
  partner?.role === "partner" && partner.status === "approved";

/** Changes whenever something does that staff decide by. */
export function versionOf(row: PartnerRow): string {
  const details = [row.fullName, row.phone, row.signInPhone, row.city, row.idPhotoFile, row.payTo];
  return digestOf(JSON.stringify([row.status, row.rejectReason, row.appliedAt, ...details]));
}

export function partnerView(row: PartnerRow, nowMs: number): Partner {
  const duty = dutyStateOf(row, nowMs);
  const payTo = readPayTo(row);
  return {
    id: row.id,
    authUserId: row.authUserId,
    role: row.role,
    fullName: row.fullName,
    phone: row.phone,
    signInPhone: row.signInPhone,
    city: row.city,
    payTo: payTo && maskPayTo(payTo),
    radiusKm: row.radiusKm,
    idPhotoUrl: row.idPhotoFile && `/partners/${row.id}/id-photo?v=${parse(row.idPhotoFile).name}`,
    status: row.status,
    rejectReason: row.rejectReason,
    onDuty: duty.dutyStartAt !== null,
    ...duty,
    lastLat: row.lastLat,
    lastLng: row.lastLng,
    lastLocAt: row.lastLocAt,
    pushToken: row.pushToken,
    appliedAt: row.appliedAt,
    noticeVersion: row.noticeVersion,
    noticeLanguage: row.noticeLanguage,
    deletedAt: row.deletedAt,
    createdAt: row.createdAt,
  };
}

export const staffView = (
  row: PartnerRow & { balancePaise: number; canSignIn: SqlBool },
  nowMs: number,
): StaffPartner => ({
  ...partnerView(row, nowMs),
  payTo: readPayTo(row),
  balancePaise: row.balancePaise,
  canSignIn: Boolean(row.canSignIn),
  lastHeardAt: row.lastHeardAt,
  version: versionOf(row),
});
