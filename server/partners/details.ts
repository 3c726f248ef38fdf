import { formatPayTo, maskPayTo, type PayTo } from "core/payTo";
import { formatPhone } from "core/phone";
import type { PartnerEdit } from "core/schemas/partner";
import { changeSignInPhone } from "../auth/accounts";
import { type Context, withPartner } from "../context";
import type { PartnerRow } from "../db/tables";
import { tellPartner } from "../messages/system";
import { againstRule, requireAsSeen } from "../refusal";
import { lookUpKeys, updatePartner } from "./rows";
import { versionOf } from "./view";

type Details = Pick<PartnerEdit, "fullName" | "phone" | "city">;

/** A number that is given becomes the account's only one. */
const withDetails = (partner: PartnerRow, details: Details) => ({
  fullName: details.fullName ?? partner.fullName,
  phone: details.phone ?? partner.phone,
  signInPhone: details.phone ? null : partner.signInPhone,
  city: details.city ?? partner.city,
});

const signsInWith = (partner: PartnerRow) => partner.signInPhone ?? partner.phone;

/** Call it with the partner's lock held. */
export async function saveDetails(tx: Context, partner: PartnerRow, details: Details) {
  if (details.phone && details.phone !== signsInWith(partner)) {
    await changeSignInPhone(tx, partner.id, details.phone);
  }
  const changed = withDetails(partner, details);
  return updatePartner(tx, partner.id, { ...changed, ...lookUpKeys(changed) });
}

const storedPayTo = (payTo: PayTo | null) =>
  payTo && JSON.stringify(payTo, ["upiId", "accountNumber", "ifsc"]);

const tellOfPayTo = (tx: Context, partnerId: string, payTo: PayTo | null) =>
  payTo
    ? tellPartner(tx, partnerId, "pay_to_changed", { payTo: formatPayTo(maskPayTo(payTo)) })
    : tellPartner(tx, partnerId, "pay_to_removed");

/** Staff correct an account. The partner is told of a new number, and of where their pay now goes. */
export const editPartner = (ctx: Context, id: string, edit: PartnerEdit) =>
  withPartner(ctx, id, async (tx, partner) => {
    if (partner.deletedAt) throw againstRule("partner_deleted");
    const payTo = edit.payTo === undefined ? partner.payTo : storedPayTo(edit.payTo);
    const version = versionOf(partner);
    if (versionOf({ ...partner, ...withDetails(partner, edit), payTo }) === version) return;
    requireAsSeen(edit.seenVersion, version);

    const saved = await saveDetails(tx, partner, edit);
    if (partner.role === "partner" && signsInWith(saved) !== signsInWith(partner)) {
      await tellPartner(tx, id, "phone_changed", { phone: formatPhone(saved.phone) });
    }
    if (payTo === partner.payTo) return;
    await updatePartner(tx, id, { payTo });
    await tellOfPayTo(tx, id, edit.payTo ?? null);
  });
