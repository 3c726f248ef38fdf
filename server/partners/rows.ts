import { cityKey } from "core/city";
import { v4 as randomId, v7 as newId } from "uuid";
import { type Context, instantNow } from "../context";
import { searchTextOf } from "../db/search";
import type { PartnerRow } from "../db/tables";
import { NO_DUTY } from "../duty/state";
import { openInbox } from "../messages/delivery";

const DEFAULT_RADIUS_KM = 5;

export type NewPartner = Pick<PartnerRow, "phone"> & Partial<PartnerRow>;

type Details = Pick<PartnerRow, "fullName" | "phone" | "signInPhone" | "city">;

export const lookUpKeys = ({ fullName, phone, signInPhone, city }: Details) => ({
  searchText: searchTextOf(fullName, phone, ...(signInPhone ? [signInPhone] : [])),
  cityKey: cityKey(city),
});

export async function addPartner(tx: Context, details: NewPartner): Promise<string> {
  const partner = {
    id: newId(),
    authUserId: randomId(),
    role: "partner" as const,
    status: "pending" as const,
    fullName: "",
    signInPhone: null,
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
