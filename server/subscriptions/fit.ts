import { nextDate } from "core/subscription/dates";
import { usualSlots } from "core/subscription/fit";
import { isWithPartner } from "core/subscription/terms";
import { dateOf } from "core/time";
import type { Context } from "../context";
import { carReader } from "./layout";
import { subscriptionsWith } from "./store";

/** A partner's regular cars that have dates to come. One that does not fit their day has no `slot`. */
export async function regularCarsOf(ctx: Context, partnerId: string) {
  const today = dateOf(ctx.now());
  const cars = (await subscriptionsWith(ctx, "partnerId", [partnerId])).filter(
    (car) => isWithPartner(car) && nextDate(car, today),
  );
  const carOf = await carReader(ctx);
  const slots = usualSlots(
    cars.map((car) => ({ ...car, ...carOf(car), isNew: car.partnerAnswer === "proposed" })),
    today,
  );
  return cars.map((car) => ({ ...car, slot: slots.get(car.id) ?? null }));
}
