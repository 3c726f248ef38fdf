import type { MovePlan } from "core/api/booking";
import { fitCars, seenMove } from "core/moveCars";
import { isProblem } from "core/problem";
import type { MoveInput } from "core/schemas/booking";
import { bySlot, MINUTE_MS, toInstant } from "core/time";
import type { Context } from "../context";
import type { BookingRow } from "../db/tables";
import { assignAll, unfinishedAssignments } from "../jobs/assignments";
import { tellAboutJobs } from "../messages/system";
import { Refusal, refusal, requireAsSeen } from "../refusal";
import { subscriptionsWith } from "../subscriptions/store";
import { withBookings } from "./lock";
import { requireAssignable, requireNotClosed } from "./rules";
import { editBookings, takeBack } from "./store";

/** The times that staff were shown stand for this long, although the clock has moved on. */
const PLAN_HOLDS_MS = 10 * MINUTE_MS;

function planningTime(nowMs: number, { seenPlan }: MoveInput): number {
  const seenMs = seenPlan ? Date.parse(seenPlan.at) : nowMs;
  return seenMs <= nowMs && nowMs - seenMs <= PLAN_HOLDS_MS ? seenMs : nowMs;
}

/** A customer's window is their subscription's, or else the slot that they booked. */
async function windowEnds(tx: Context, cars: BookingRow[]) {
  const ids = cars.flatMap(({ subscriptionId }) => subscriptionId ?? []);
  const subscriptions = await subscriptionsWith(tx, "id", ids);
  return cars.map(
    (car) => subscriptions.find(({ id }) => id === car.subscriptionId)?.windowEnd ?? car.slotEnd,
  );
}

async function planMove(tx: Context, cars: BookingRow[], input: MoveInput): Promise<MovePlan> {
  const atMs = planningTime(tx.now(), input);
  const slots = fitCars(cars, await unfinishedAssignments(tx, input.partnerId), atMs);
  if (isProblem(slots)) throw new Refusal(422, slots);
  const ends = await windowEnds(tx, cars);
  const moves = cars.map(({ id, status, assignmentId, slotStart, slotEnd }, at) => ({
    bookingId: id,
    ...slots[at]!,
    windowEnd: ends[at]!,
    before: { status, assignmentId, slotStart, slotEnd },
  }));
  return { at: toInstant(atMs), moves };
}

/** Gives many bookings to one partner, all or none. Those that are already theirs stay as they are. */
export const moveBookings = (ctx: Context, input: MoveInput): Promise<MovePlan> =>
  withBookings(ctx, input.bookingIds, [input.partnerId], async (tx, bookings, partners) => {
    const { bookingIds, partnerId, preview, seenPlan } = input;
    if (bookings.length < new Set(bookingIds).size) throw refusal(404, "not_found");
    const cars = bookings.filter((booking) => booking.partnerId !== partnerId).sort(bySlot);
    await requireAssignable(
      tx,
      cars,
      partners.find(({ id }) => id === partnerId),
    );
    cars.forEach(requireNotClosed);
    const plan = await planMove(tx, cars, input);
    if (preview || cars.length === 0) return plan;
    requireAsSeen(seenPlan?.moves, plan.moves.map(seenMove));

    await tellAboutJobs(tx, await takeBack(tx, cars, "reassigned"), "reassigned");
    const edits = plan.moves.map(({ slotStart, slotEnd }, at) => ({
      booking: { ...cars[at]!, assignmentId: null },
      changes: { slotStart, slotEnd },
    }));
    await editBookings(tx, edits);
    const moved = edits.map(({ booking, changes }) => ({ ...booking, ...changes }));
    await tellAboutJobs(tx, await assignAll(tx, moved, partnerId), "assigned");
    return plan;
  });
