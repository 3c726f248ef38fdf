/** The first format. `text` is the dialect's type for text that sorts byte by byte. */
export const format1 = (text: string): string[] => [
  `create table partners (
    id ${text} primary key, "authUserId" ${text} not null, role ${text} not null,
    "fullName" ${text} not null, phone ${text} not null, "searchText" ${text} not null,
    city ${text} not null, "cityKey" ${text} not null, "radiusKm" integer not null,
    "idPhotoFile" ${text}, status ${text} not null, "rejectReason" ${text}, "dutyStartAt" ${text},
    "lastLat" double precision, "lastLng" double precision, "lastLocAt" ${text},
    "pushToken" ${text}, "appliedAt" ${text}, "approvedAt" ${text}, "noticeVersion" ${text},
    "noticeLanguage" ${text}, "deletedAt" ${text}, "createdAt" ${text} not null)`,
  // With the search text, so that a search reads the index alone until it has a hit.
  `create index partners_newest on partners (role, "createdAt", id, "searchText")`,
  `create index partners_by_status on partners (role, status, "createdAt", id, "searchText")`,
  `create index partners_by_city on partners (role, status, "cityKey")`,

  `create table credentials (
    "partnerId" ${text} primary key references partners (id), phone ${text} not null unique,
    "passwordHash" ${text} not null, "resetCodeHash" ${text}, "resetExpiresAt" ${text})`,
  `create table tokens (
    hash ${text} primary key, "partnerId" ${text} not null references partners (id),
    "expiresAt" ${text} not null)`,
  `create index tokens_by_partner on tokens ("partnerId")`,
  `create table auth_codes (
    hash ${text} primary key, "partnerId" ${text} not null references partners (id),
    "redirectUri" ${text} not null, "codeChallenge" ${text} not null, "expiresAt" ${text} not null)`,
  `create table sign_in_tries (
    "phoneHash" ${text} primary key, tries integer not null, "expiresAt" ${text} not null)`,

  `create table duty_sessions (
    id ${text} primary key, "partnerId" ${text} not null references partners (id),
    "startAt" ${text} not null, "endAt" ${text})`,
  `create index duty_by_partner on duty_sessions ("partnerId", "startAt", id)`,
  `create unique index duty_open on duty_sessions ("partnerId") where "endAt" is null`,
  `create table pings (
    "partnerId" ${text} not null, id ${text} not null, lat double precision not null,
    lng double precision not null, "accuracyM" double precision not null, at ${text} not null,
    "bookingId" ${text}, primary key ("partnerId", id))`,
  `create index pings_by_time on pings ("partnerId", at, id)`,

  `create table packages (
    id ${text} primary key, name ${text} not null, checklist ${text} not null,
    "createdAt" ${text} not null)`,
  `create table bookings (
    id ${text} primary key, "customerName" ${text} not null, "customerPhone" ${text} not null,
    address ${text} not null, lat double precision not null, lng double precision not null,
    "carMake" ${text} not null, "carModel" ${text} not null, plate ${text} not null,
    "searchText" ${text} not null, "packageId" ${text} not null references packages (id),
    "packageName" ${text} not null, checklist ${text} not null, date ${text} not null,
    "slotStart" ${text} not null, "slotEnd" ${text} not null, "payoutAmountPaise" bigint not null,
    notes ${text}, status ${text} not null, "partnerId" ${text} references partners (id),
    "assignmentId" ${text}, "cancelReason" ${text},
    "createdBy" ${text} not null references partners (id), "createdAt" ${text} not null)`,
  // It holds every field of an offer, so offers never touch the table.
  `create index bookings_on_offer on bookings
    (date, lat, lng, id, "slotStart", "slotEnd", "packageName", "payoutAmountPaise", status)
    where status = 'open'`,
  `create index bookings_newest on bookings ("createdAt", date, id)`,
  `create index bookings_by_status on bookings (status, "createdAt", date, id)`,
  `create index bookings_by_date on bookings (date, "slotStart", id)`,
  `create index bookings_by_customer on bookings ("searchText", "createdAt", date, id)`,
  `create table customers ("searchText" ${text} primary key)`,

  `create table assignments (
    id ${text} primary key, "bookingId" ${text} not null references bookings (id),
    "partnerId" ${text} not null references partners (id), rev integer not null,
    progress ${text} not null, credited integer not null, "deductionPaise" bigint,
    "deductionNote" ${text}, "arrivedLat" double precision, "arrivedLng" double precision,
    "completedLat" double precision, "completedLng" double precision, "endedReason" ${text},
    "endedAt" ${text}, "listedUntil" ${text} not null, "reviewSince" ${text},
    "heldPaise" bigint not null, "trackedFrom" ${text}, "trackedTo" ${text},
    "changedAt" ${text} not null)`,
  `create unique index assignments_one_live on assignments ("bookingId") where "endedAt" is null`,
  `create index assignments_by_booking on assignments ("bookingId", id)`,
  `create index assignments_listed on assignments ("partnerId", "listedUntil", id)`,
  `create index assignments_changed on assignments ("partnerId", "changedAt", id)`,
  `create index assignments_tracked on assignments ("partnerId", "trackedTo")
    where "trackedTo" is not null`,
  `create index assignments_ended on assignments ("partnerId", "endedAt")
    where "endedAt" is not null`,
  `create index assignments_in_review on assignments ("reviewSince", id)
    where "reviewSince" is not null`,
  `create index assignments_held on assignments ("partnerId", "reviewSince", "heldPaise")
    where "reviewSince" is not null`,
  `create table job_events (
    "assignmentId" ${text} not null references assignments (id), id ${text} not null,
    position integer not null, event ${text} not null, fix ${text}, words ${text},
    outcome ${text} not null, "photoFile" ${text}, at ${text} not null,
    "receivedAt" ${text} not null, primary key ("assignmentId", id))`,

  `create table payouts (
    id ${text} primary key, "partnerId" ${text} not null references partners (id),
    "amountPaise" bigint not null, status ${text} not null, "providerRef" ${text},
    "failureReason" ${text}, "createdAt" ${text} not null, "updatedAt" ${text} not null)`,
  `create index payouts_newest on payouts ("createdAt", id)`,
  `create index payouts_by_partner on payouts ("partnerId", "createdAt", id)`,
  `create index payouts_by_status on payouts (status, "createdAt", id)`,
  `create index payouts_by_both on payouts ("partnerId", status, "createdAt", id)`,
  `create table wallet_entries (
    id ${text} primary key, "partnerId" ${text} not null references partners (id),
    type ${text} not null, "amountPaise" bigint not null, "onceKey" ${text} not null unique,
    "balancePaise" bigint not null check ("balancePaise" >= 0), "earnedPaise" bigint not null,
    "bookingId" ${text} references bookings (id), "payoutId" ${text} references payouts (id),
    note ${text}, "createdAt" ${text} not null)`,
  `create unique index wallet_in_order on wallet_entries ("partnerId", "createdAt")`,

  `create table messages (
    id ${text} primary key, audience ${text} not null, "audienceCity" ${text},
    title ${text} not null, body ${text} not null, template ${text}, urgent integer not null,
    "sentBy" ${text} references partners (id), "createdAt" ${text} not null)`,
  `create index messages_by_audience on messages (audience, "createdAt")`,
  `create table inbox (
    "partnerId" ${text} not null references partners (id), "messageId" ${text} not null,
    urgent integer not null, "createdAt" ${text} not null, "readAt" ${text},
    primary key ("partnerId", "messageId"))`,
  `create index inbox_newest on inbox ("partnerId", "createdAt", "messageId")`,
  `create index inbox_unread on inbox ("partnerId", urgent, "createdAt", "messageId", "readAt")
    where "readAt" is null`,

  `create table staff_notices (
    id ${text} primary key, kind ${text} not null,
    "partnerId" ${text} not null references partners (id),
    "bookingId" ${text} references bookings (id), text ${text}, "createdAt" ${text} not null,
    "handledAt" ${text})`,
  `create index notices_newest on staff_notices ("createdAt", id)`,
  `create index notices_waiting on staff_notices ("createdAt", id) where "handledAt" is null`,
  `create index notices_by_partner on staff_notices ("partnerId", kind, "handledAt")`,
  `create table deletion_requests (
    id ${text} primary key, "partnerId" ${text} not null unique references partners (id),
    status ${text} not null, "createdAt" ${text} not null)`,
  `create index deletions_newest on deletion_requests ("createdAt", id)`,
];
