import { cityKey } from "core/city";
import type { MigratingDb, Migration } from "../migration";
import { dropMarksFromSearchText } from "../search";

/** More spellings now name the same city. */
async function updateCityKeys(db: MigratingDb) {
  for (const { city } of await db.selectFrom("partners").select("city").distinct().execute()) {
    await db
      .updateTable("partners")
      .set({ cityKey: cityKey(String(city)) })
      .where("city", "=", String(city))
      .execute();
  }
}

export const accounts: Migration = (text) => [
  `alter table partners add column "payTo" ${text}`,

  // An application could give another number than the one that its account signs in with.
  `alter table partners add column "signInPhone" ${text}`,
  `update partners
    set "signInPhone" = credentials.phone, "searchText" = "searchText" || ' ' || credentials.phone
    from credentials
    where credentials."partnerId" = partners.id and credentials.phone != partners.phone`,
  dropMarksFromSearchText("partners"),
  updateCityKeys,

  `alter table credentials add column "resetIssuedBy" ${text}`,
  `create index reset_codes_by_expiry on credentials ("resetExpiresAt")`,
  // A colleague's code no longer opens a staff account.
  `update credentials set "resetCodeHash" = null, "resetExpiresAt" = null
    where "partnerId" in (select id from partners where role = 'staff')`,
];
