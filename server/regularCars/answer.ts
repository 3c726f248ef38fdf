import type { Answer } from "core/schemas/regularCar";
import { countCars, isWithPartner, type PartnerAnswer } from "core/subscription/terms";
import { takeBack } from "../bookings/store";
import type { Context } from "../context";
import { requireAccess } from "../http/access";
import { found, refusal, requireAsSeen } from "../refusal";
import { raiseStaffNotice } from "../staffNotices/notices";
import { bookedDates, giveToRegularPartners } from "../subscriptions/book";
import { type Locked, withSubscriptions } from "../subscriptions/lock";
import { type StoredSubscription, updateSubscription } from "../subscriptions/store";

async function saveAnswer(tx: Context, cars: StoredSubscription[], partnerAnswer: PartnerAnswer) {
  const answered = cars.map((car) => ({ ...car, partnerAnswer, rev: car.rev + 1 }));
  for (const car of answered) await updateSubscription(tx, car);
  return answered;
}

async function accept(tx: Context, { subscriptions, bookings }: Locked, answer: Answer) {
  // Staff would have to ask again about a car that the partner has turned down.
  if (!subscriptions.every(isWithPartner)) throw refusal(409, "not_proposed");
  const proposed = subscriptions.filter(({ partnerAnswer }) => partnerAnswer === "proposed");
  for (const { id, rev } of proposed) {
    requireAsSeen(answer.seenRevs?.[answer.subscriptionIds.indexOf(id)], rev);
  }
  const accepted = await saveAnswer(tx, proposed, "accepted");
  await giveToRegularPartners(tx, bookedDates(accepted, bookings));
}

/** Declining leaves the partner the dates that they had already accepted. Giving up does not. */
async function turnDown(tx: Context, { subscriptions, bookings }: Locked, partnerId: string) {
  const having = (answer: PartnerAnswer) =>
    subscriptions.filter(({ partnerAnswer }) => partnerAnswer === answer);
  const declined = await saveAnswer(tx, having("proposed"), "declined");
  const givenUp = await saveAnswer(tx, having("accepted"), "given_up");
  const held = bookedDates(givenUp, bookings)
    .map(({ booking }) => booking)
    .filter((booking) => booking.partnerId === partnerId && booking.status === "accepted");
  await takeBack(tx, held, "given_up");
  for (const [kind, cars] of [
    ["cars_declined", declined],
    ["cars_given_up", givenUp],
  ] as const) {
    if (cars.length > 0) await raiseStaffNotice(tx, kind, { partnerId }, String(countCars(cars)));
  }
}

export const answerRegularCars = (ctx: Context, partnerId: string, answer: Answer) =>
  withSubscriptions(ctx, answer.subscriptionIds, [partnerId], async (tx, locked) => {
    requireAccess(found(locked.partners.find(({ id }) => id === partnerId)), "partner");
    const own = locked.subscriptions.filter((car) => car.partnerId === partnerId);
    // Someone else's car is as good as none.
    if (own.length < new Set(answer.subscriptionIds).size) throw refusal(404, "not_proposed");
    await (answer.accept ? accept(tx, locked, answer) : turnDown(tx, locked, partnerId));
  });
