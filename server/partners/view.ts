import type { Partner } from "core/api/partner";
import { parse } from "node:path";
import type { PartnerRow } from "../db/tables";
import { isOnDuty } from "../duty/windows";

export function partnerView(row: PartnerRow, nowMs: number): Partner {
  const onDuty = isOnDuty(row, nowMs);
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
    onDuty,
    dutyStartAt: onDuty ? row.dutyStartAt : null,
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
