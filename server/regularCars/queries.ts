import type { RegularCar, RegularCars } from "core/api/regularCar";
import { distanceM } from "core/geo";
import { groupBy } from "core/groupBy";
import { pinOf } from "core/job/progress";
import { inWorkOrder } from "core/subscription/slots";
import { dateOf } from "core/time";
import type { Context } from "../context";
import type { PartnerRow } from "../db/tables";
import { regularCarsOf } from "../subscriptions/fit";
import { placeOf } from "../subscriptions/layout";

export async function listRegularCars(ctx: Context, me: PartnerRow): Promise<RegularCars> {
  const cars = inWorkOrder(await regularCarsOf(ctx, me.id));
  const packages = await ctx.db.selectFrom("packages").select(["id", "name"]).execute();
  const carsAt = groupBy(cars, placeOf);
  const from = pinOf({ lat: me.lastLat, lng: me.lastLng });
  const items = cars.map((car): RegularCar => {
    const isAccepted = car.partnerAnswer === "accepted";
    const onceAccepted = (value: string | null) => (isAccepted ? value : null);
    return {
      subscriptionId: car.id,
      status: isAccepted ? "accepted" : "proposed",
      rev: car.rev,
      placeKey: carsAt.get(placeOf(car))![0]!.id,
      distanceKm: from && Math.round(distanceM(from, car) / 100) / 10,
      packageName: packages.find(({ id }) => id === car.packageId)!.name,
      weekdays: car.weekdays,
      windowStart: car.windowStart,
      windowEnd: car.windowEnd,
      startDate: car.startDate,
      endDate: car.endDate,
      payoutAmountPaise: car.payoutAmountPaise,
      slot: car.slot,
      pauses: isAccepted ? car.pauses.filter(({ to }) => to >= dateOf(ctx.now())) : [],
      siteName: onceAccepted(car.siteName),
      bay: onceAccepted(car.bay),
      carMake: onceAccepted(car.carMake),
      carModel: onceAccepted(car.carModel),
      carColour: onceAccepted(car.carColour),
      plate: onceAccepted(car.plate),
    };
  });
  return { items, next: null };
}
