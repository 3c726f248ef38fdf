import type { Partner } from "core/api/partner";
import { parse } from "node:path";
import type { PartnerRow } from "../db/tables";
import { dutyStateOf } from "../duty/state";

export function partnerView(row: PartnerRow, nowMs: number): Partner {
  const duty = dutyStateOf(row, nowMs);
  return {
    id: row.id,
    authUserId: row.authUserId,
    role: row.role,
    fullName: row.fullName,
    phone: row.phone,
    city: row.city,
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
