import type { CityCount } from "core/api/partner";
import { cityName } from "core/city";
import type { Context } from "../context";

/** The company's cities are those of its approved partners. The largest comes first. */
export async function listCities(ctx: Context): Promise<CityCount[]> {
  const cities = await ctx.db
    .selectFrom("partners")
    .select((eb) => [eb.fn.min<string>("city").as("city"), eb.fn.countAll<number>().as("partners")])
    .where("role", "=", "partner")
    .where("status", "=", "approved")
    .where("cityKey", "!=", "")
    .groupBy("cityKey")
    .orderBy("partners", "desc")
    .orderBy("cityKey")
    .execute();
  return cities.map(({ city, partners }) => ({ name: cityName(city), partners }));
}
