import { cityKey } from "core/city";
import type { Language } from "core/language";
import { NOTICE_VERSION } from "core/notices/index";
import type { ApplicationInput, ProfileInput } from "core/schemas/partner";
import { v4 as randomId, v7 as newId } from "uuid";
import { type Context, instantNow, withPartner } from "../context";
import { searchTextOf } from "../db/search";
import type { PartnerRow } from "../db/tables";
import { NO_DUTY } from "../duty/state";
import { requireAccess } from "../http/access";
import { openInbox } from "../messages/delivery";
import { cleanPhoto } from "../photos/image";
import { againstRule } from "../refusal";

const DEFAULT_RADIUS_KM = 5;
/** Larger than a job photo, so that small print stays legible. */
const ID_PHOTO_EDGE_PX = 2000;

export type NewPartner = Pick<PartnerRow, "phone"> & Partial<PartnerRow>;

export const ID_PHOTOS = "id";
export const idPhotoFolder = (partnerId: string) => `${ID_PHOTOS}/${partnerId}`;

const lookUpKeys = ({
  fullName,
  phone,
  city,
}: Pick<PartnerRow, "fullName" | "phone" | "city">) => ({
  searchText: searchTextOf(fullName, phone),
  cityKey: cityKey(city),
});

export async function addPartner(tx: Context, details: NewPartner): Promise<string> {
  const partner = {
    id: newId(),
    authUserId: randomId(),
    role: "partner" as const,
    status: "pending" as const,
    fullName: "",
    city: "",
    radiusKm: DEFAULT_RADIUS_KM,
    createdAt: instantNow(tx),
    ...NO_DUTY,
    ...details,
  };
  await tx.db
    .insertInto("partners")
    .values({ ...partner, ...lookUpKeys(partner) })
    .execute();
  if (partner.approvedAt) await openInbox(tx, partner.id);
  return partner.id;
}

export const updatePartner = (tx: Context, id: string, changes: Partial<PartnerRow>) =>
  tx.db
    .updateTable("partners")
    .set(changes)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();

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
  withPartner(ctx, id, (tx, partner) => {
    requireUndecided(partner);
    if (!partner.idPhotoFile) throw againstRule("needs_id_photo");
    return updatePartner(tx, id, {
      ...input,
      ...lookUpKeys(input),
      noticeVersion: input.noticeVersion ?? NOTICE_VERSION,
      noticeLanguage: input.noticeLanguage ?? language,
      appliedAt: instantNow(tx),
    });
  });

export async function replaceIdPhoto(ctx: Context, me: PartnerRow, bytes: Buffer) {
  requireUndecided(me);
  const idPhotoFile = `${idPhotoFolder(me.id)}/${newId()}.jpg`;
  const jpeg = await cleanPhoto(bytes, ID_PHOTO_EDGE_PX);
  // Written under the lock, so that a deletion cannot run between the file and its row.
  const { before, after } = await withPartner(ctx, me.id, async (tx, before) => {
    requireUndecided(before);
    await tx.photos.put(idPhotoFile, jpeg);
    return { before, after: await updatePartner(tx, me.id, { idPhotoFile }) };
  });
  if (before.idPhotoFile) await ctx.photos.remove(before.idPhotoFile);
  return after;
}
