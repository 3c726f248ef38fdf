import type { DeletionRequest, Partner } from "core/api/partner";
import type { Instant } from "core/time";
import type { DutyColumns } from "./duty";
import type { Json } from "./values";

export interface PartnerRow extends Omit<Partner, "idPhotoUrl" | "onDuty" | "payTo">, DutyColumns {
  idPhotoFile: string | null;
  /** A `PayTo`. */
  payTo: Json | null;
  searchText: string;
  cityKey: string;
  approvedAt: Instant | null;
}

export interface AccountTables {
  partners: PartnerRow;
  credentials: {
    partnerId: string;
    phone: string;
    passwordHash: string;
    resetCodeHash: string | null;
    resetExpiresAt: Instant | null;
    resetIssuedBy: string | null;
  };
  tokens: { hash: string; partnerId: string; expiresAt: Instant };
  auth_codes: {
    hash: string;
    partnerId: string;
    redirectUri: string;
    codeChallenge: string;
    expiresAt: Instant;
  };
  sign_in_tries: { phoneHash: string; tries: number; expiresAt: Instant };
  deletion_requests: Omit<DeletionRequest, "waitingFor">;
}
