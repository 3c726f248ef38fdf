import { PARTNER_STATUSES, type PartnerStatus } from "core/api/partner";
import type { PartnerRow } from "../db/tables";
import { refusal } from "../refusal";

const RULES = {
  /** Any account, even a blocked one. */
  account: { statuses: PARTNER_STATUSES },
  /** Any account that is not blocked. */
  unblocked: { statuses: ["pending", "approved"] },
  applicant: { role: "partner", statuses: ["pending", "approved"] },
  /** Approved partners and staff. */
  approved: { statuses: ["approved"] },
  partner: { role: "partner", statuses: ["approved"] },
  /** A suspended partner still sees their money. */
  earner: { role: "partner", statuses: ["approved", "suspended"] },
  staff: { role: "staff", statuses: ["approved"] },
} as const;

export type AccountAccess = keyof typeof RULES;
export type Access = "public" | AccountAccess;

/** Checked on every call, and again under the partner's lock where a change must not slip past. */
export function requireAccess(account: PartnerRow, access: AccountAccess): void {
  const rule: { role?: PartnerRow["role"]; statuses: readonly PartnerStatus[] } = RULES[access];
  if (account.deletedAt) throw refusal(401, "account_deleted");
  if (account.status !== "approved" && !rule.statuses.includes(account.status)) {
    throw refusal(403, `account_${account.status}`);
  }
  if (rule.role && rule.role !== account.role) throw refusal(403, "wrong_role");
}

export const isActiveStaff = (account: PartnerRow): boolean =>
  account.role === "staff" && account.status === "approved";
