import type { Language } from "core/language";
import { NOTICE_VERSION } from "core/notices/index";
import type { ApplicationInput, ProfileInput } from "core/schemas/partner";
import { v7 as newId } from "uuid";
import { type Context, instantNow, withPartner } from "../context";
import type { PartnerRow } from "../db/tables";
import { requireAccess } from "../http/access";
import { cleanPhoto } from "../photos/clean";
import { againstRule } from "../refusal";
import { saveDetails } from "./details";
import { updatePartner } from "./rows";

export const ID_PHOTOS = "id";
export const idPhotoFolder = (partnerId: string) => `${ID_PHOTOS}/${partnerId}`;

export const editProfile = (ctx: Context, id: string, input: ProfileInput) =>
  withPartner(ctx, id, (tx, partner) => {
    requireAccess(partner, "unblocked");
    const { radiusKm = partner.radiusKm, pushToken = partner.pushToken } = input;
    return updatePartner(tx, id, { radiusKm, pushToken });
  });

function requireUndecided(partner: PartnerRow) {
  requireAccess(partner, "applicant");
  // Not a 403, which would show an approved partner the blocking screen.
  if (partner.status !== "pending") throw againstRule("already_decided");
}

export const apply = (ctx: Context, id: string, input: ApplicationInput, language: Language) =>
  withPartner(ctx, id, async (tx, partner) => {
    requireUndecided(partner);
    if (!partner.idPhotoFile) throw againstRule("needs_id_photo");
    await saveDetails(tx, partner, input);
    return updatePartner(tx, id, {
      radiusKm: input.radiusKm,
      rejectReason: null,
      noticeVersion: input.noticeVersion ?? NOTICE_VERSION,
      noticeLanguage: input.noticeLanguage ?? language,
      appliedAt: instantNow(tx),
    });
  });

export async function replaceIdPhoto(ctx: Context, me: PartnerRow, bytes: Buffer) {
  requireUndecided(me);
  const idPhotoFile = `${idPhotoFolder(me.id)}/${newId()}.jpg`;
  const { jpeg } = await cleanPhoto(ctx, bytes, "id");
  // Written under the lock, so that a deletion cannot run between the file and its row.
  const { before, after } = await withPartner(ctx, me.id, async (tx, before) => {
    requireUndecided(before);
    await tx.photos.put(idPhotoFile, jpeg);
    return { before, after: await updatePartner(tx, me.id, { idPhotoFile }) };
  });
  if (before.idPhotoFile) await ctx.photos.remove(before.idPhotoFile);
  return after;
}
