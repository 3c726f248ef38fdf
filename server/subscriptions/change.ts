import { isDeepStrictEqual } from "node:util";
import { problem } from "core/problem";
import type {
  PauseInput,
  Proposal,
  ResumeInput,
  StopInput,
  SubscriptionEdit,
} from "core/schemas/subscription";
import { endedPauses, endsBefore, withPause } from "core/subscription/dates";
import { changesOf, SUBSCRIPTION_LIMITS, type Terms } from "core/subscription/terms";
import { dateOf } from "core/time";
import type { Context } from "../context";
import type { BookingRow, PartnerRow } from "../db/tables";
import { againstRule, badInput, fieldAgainstRule, found, requireAsSeen } from "../refusal";
import { applyChanges, type Change } from "./carry";
import { withSubscriptions } from "./lock";
import { aboutCar, type News, tellPartners } from "./news";
import { isErased, isWithPartner, regularPartnerOf, type StoredSubscription } from "./store";
import { canWork, inWeekOrder, placeFor, requireSound, withTerms } from "./terms";

const isReal = ({ before, after }: Change) => !isDeepStrictEqual(before, after);

/** What the regular partners should hear of a change, if it reaches none of their jobs. */
function newsOfCar(tx: Context, { before, after }: Change): News[] {
  const today = dateOf(tx.now());
  const asked = after.partnerAnswer === "proposed" && !endsBefore(after, today);
  const wasAsked = before.partnerAnswer === "proposed" && before.partnerId === after.partnerId;
  const isWithdrawn = isWithPartner(before) && before.partnerId !== after.partnerId;
  if (isWithdrawn || (asked && !wasAsked)) {
    return [
      ...(isWithdrawn ? aboutCar(tx, "cars_withdrawn", before) : []),
      ...(asked ? aboutCar(tx, "cars_proposed", after) : []),
    ];
  }
  if (!regularPartnerOf(after)) return [];
  if (after.stopped && after.endDate !== before.endDate) {
    return aboutCar(tx, "car_stopped", after, [after.endDate!, after.endDate!]);
  }
  if (isDeepStrictEqual(before.pauses, after.pauses)) return aboutCar(tx, "cars_edited", after);
  const added = after.pauses.find(
    (pause) => pause.to >= today && !before.pauses.some((old) => isDeepStrictEqual(old, pause)),
  );
  return added
    ? aboutCar(tx, "car_paused", after, [added.from, added.to])
    : aboutCar(tx, "car_resumed", after);
}

/** Saves the changes that change anything, and gives what partners should be told. */
export async function saveChanges(tx: Context, changes: Change[], bookings: BookingRow[]) {
  const real = changes.filter(isReal);
  const news = await applyChanges(tx, real, bookings);
  return [...news, ...real.flatMap((change) => newsOfCar(tx, change))];
}

type Revise = (
  tx: Context,
  before: StoredSubscription,
  partners: PartnerRow[],
) => StoredSubscription | Promise<StoredSubscription>;

/** A write that is sent again changes nothing, and so succeeds whatever its sender had seen. */
const changeOne = (
  ctx: Context,
  id: string,
  { seenRev, partnerId }: Pick<SubscriptionEdit, "seenRev" | "partnerId">,
  revise: Revise,
) =>
  withSubscriptions(ctx, [id], [partnerId], async (tx, { subscriptions, bookings, partners }) => {
    const before = found(subscriptions[0]);
    if (isErased(before)) throw againstRule("customer_erased");
    const change = { before, after: await revise(tx, before, partners) };
    if (isReal(change)) requireAsSeen(seenRev, before.rev);
    await tellPartners(tx, await saveChanges(tx, [change], bookings));
  });

/** An address or a pin of its own takes a car off its site. */
function placeAfter(tx: Context, before: Terms, edit: SubscriptionEdit) {
  const { address, lat, lng } = { ...before, ...changesOf<Terms>(before, edit) };
  const hasMoved = address !== before.address || lat !== before.lat || lng !== before.lng;
  const { siteId = hasMoved ? null : before.siteId } = edit;
  return placeFor(tx, { siteId, address, lat, lng });
}

export const editSubscription = (ctx: Context, id: string, edit: SubscriptionEdit) =>
  changeOne(ctx, id, edit, async (tx, before, partners) => {
    const { id: sentId = id, seenRev, weekdays, ...given } = edit;
    if (sentId !== id) throw badInput({ id: problem("id_differs") });
    const terms = {
      ...given,
      ...(await placeAfter(tx, before, edit)),
      weekdays: weekdays && inWeekOrder(weekdays),
    };
    const after = withTerms(before, terms);
    const named = edit.partnerId && { partnerId: edit.partnerId };
    await requireSound(tx, after, { ...changesOf<Terms>(before, terms), ...named }, partners);
    return after;
  });

export const pauseSubscription = (ctx: Context, id: string, { from, to, seenRev }: PauseInput) =>
  changeOne(ctx, id, { seenRev }, (tx, before) => {
    const today = dateOf(tx.now());
    if (to < from) throw badInput({ to: problem("dates_reversed") });
    if (to < today) throw badInput({ to: problem("date_in_past") });
    if (endsBefore(before, from > today ? from : today)) {
      throw fieldAgainstRule("from", "subscription_ended");
    }
    const pauses = withPause(before.pauses, { from, to });
    const max = SUBSCRIPTION_LIMITS.pauses;
    if (pauses.length > max) throw againstRule("too_many_pauses", { max });
    return { ...before, pauses };
  });

export const resumeSubscription = (ctx: Context, id: string, input: ResumeInput) =>
  changeOne(ctx, id, input, (tx, before) => ({
    ...before,
    pauses: before.pauses.flatMap((pause) =>
      input.from && pause.from !== input.from ? [pause] : endedPauses([pause], dateOf(tx.now())),
    ),
  }));

/** A stop never lengthens a subscription. */
export const stopSubscription = (ctx: Context, id: string, { lastDate, seenRev }: StopInput) =>
  changeOne(ctx, id, { seenRev }, (_tx, before) => {
    if (endsBefore(before, lastDate)) throw fieldAgainstRule("lastDate", "subscription_ended");
    return { ...before, endDate: lastDate, stopped: true };
  });

export const proposeCars = (ctx: Context, { subscriptionIds, partnerId, seenRevs }: Proposal) =>
  withSubscriptions(ctx, subscriptionIds, [partnerId], async (tx, locked) => {
    if (partnerId && !canWork(locked.partners.find(({ id }) => id === partnerId))) {
      throw fieldAgainstRule("partnerId", "not_approved");
    }
    const changes = locked.subscriptions.map((before) => {
      if (endsBefore(before, dateOf(tx.now()))) throw againstRule("subscription_ended");
      const change = { before, after: withTerms(before, { partnerId }) };
      if (isReal(change)) requireAsSeen(seenRevs?.[subscriptionIds.indexOf(before.id)], before.rev);
      return change;
    });
    found(changes.length === new Set(subscriptionIds).size);
    await tellPartners(tx, await saveChanges(tx, changes, locked.bookings));
  });
