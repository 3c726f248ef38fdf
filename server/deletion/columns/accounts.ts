import type { AccountTables } from "../../db/tables/accounts";
import { blanked, type Classed, each, PLAIN, removed, rewritten } from "./classes";
import { dutyColumns } from "./duty";

export const accounts: Classed<AccountTables> = {
  partners: {
    ...each(PLAIN, "id", "role", "status", "appliedAt", "approvedAt", "deletedAt", "createdAt"),
    ...each(blanked("details", ""), "fullName", "phone", "searchText", "city", "cityKey"),
    ...each(blanked("details"), "signInPhone", "rejectReason", "noticeLanguage"),
    ...each(blanked("location"), "lastLat", "lastLng", "lastLocAt"),
    payTo: blanked("bank"),
    noticeVersion: PLAIN,
    radiusKm: blanked("details", 0),
    authUserId: blanked("sign_in", ""),
    idPhotoFile: blanked("id_photo"),
    ...dutyColumns,
    pushToken: blanked("messages"),
  },
  credentials: each(
    removed("sign_in"),
    "partnerId",
    "phone",
    "passwordHash",
    "resetCodeHash",
    "resetExpiresAt",
    "resetIssuedBy",
  ),
  // The hash of a random number, which after deletion can only be told that its account is gone.
  tokens: { hash: PLAIN, partnerId: PLAIN, expiresAt: rewritten("sign_in") },
  auth_codes: each(
    removed("sign_in"),
    "hash",
    "partnerId",
    "redirectUri",
    "codeChallenge",
    "expiresAt",
  ),
  sign_in_tries: each(removed("sign_in"), "phoneHash", "tries", "expiresAt"),
  deletion_requests: each(PLAIN, "id", "partnerId", "status", "createdAt"),
};
