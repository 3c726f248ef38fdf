import { endsBefore } from "core/subscription/dates";
import { carsThatDoNotFit } from "core/subscription/fit";
import { dateOf } from "core/time";
import type { Context } from "../context";
import { carReader } from "./layout";
import { isWithPartner, subscriptionsWith } from "./store";

/** A partner's regular cars, proposed and accepted, with whether each fits their day. */
export async function regularCarsOf(ctx: Context, partnerId: string) {
  const today = dateOf(ctx.now());
  const cars = (await subscriptionsWith(ctx, "partnerId", [partnerId])).filter(
    (car) => isWithPartner(car) && !endsBefore(car, today),
  );
  const carOf = await carReader(ctx);
  const leftOut = carsThatDoNotFit(
    cars.map((car) => ({ ...car, ...carOf(car), isNew: car.partnerAnswer === "proposed" })),
    today,
  );
  return cars.map((car) => ({ ...car, fits: !leftOut.has(car.id) }));
}
