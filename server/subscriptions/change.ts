import { problem } from "core/problem";
import type {
  PauseInput,
  ResumeInput,
  StopInput,
  SubscriptionEdit,
} from "core/schemas/subscription";
import { endedPauses, endsBefore, withPause } from "core/subscription/dates";
import { changesOf, ofTheCar, SUBSCRIPTION_LIMITS, type Terms } from "core/subscription/terms";
import { dateOf } from "core/time";
import type { Context } from "../context";
import type { PartnerRow } from "../db/tables";
import { againstRule, badInput, fieldAgainstRule, found, requireAsSeen } from "../refusal";
import type { Change } from "./effects";
import { withSubscriptionsLock, withSubscriptions } from "./lock";
import { tellPartners } from "./news";
import { changesAnything, saveChanges } from "./save";
import { isErased, type StoredSubscription, subscriptionsWith } from "./store";
import { inWeekOrder, placeFor, requireValidTerms, withTerms } from "./terms";

/** `others` are the car's other subscriptions, where the change is for the whole car. */
type Revise = (
  tx: Context,
  subject: { named: StoredSubscription; others: StoredSubscription[]; partners: PartnerRow[] },
) => Change[] | Promise<Change[]>;

type Scope = Pick<SubscriptionEdit, "seenRev" | "wholeCar" | "partnerId">;

/** A write that is sent again changes nothing, and so succeeds whatever its sender had seen. */
const change = (ctx: Context, id: string, scope: Scope, revise: Revise) =>
  withSubscriptionsLock(ctx, async (tx) => {
    const stored = found((await subscriptionsWith(tx, "id", [id]))[0]);
    if (isErased(stored)) throw againstRule("customer_erased");
    const sameCar = scope.wholeCar ? await subscriptionsWith(tx, "plate", [stored.plate]) : [];
    const live = sameCar.filter((each) => each.id !== id && !endsBefore(each, dateOf(tx.now())));
    const ids = [id, ...live.map((each) => each.id)];
    await withSubscriptions(tx, ids, [scope.partnerId], async (_, locked) => {
      const named = found(locked.subscriptions.find((each) => each.id === id));
      const others = locked.subscriptions.filter((each) => each !== named);
      const changes = await revise(tx, { named, others, partners: locked.partners });
      if (changes.some(changesAnything)) requireAsSeen(scope.seenRev, named.rev);
      await tellPartners(tx, await saveChanges(tx, changes, locked.bookings));
    });
  });

/** The changes that give each subscription these fields. */
const changesSetting = (
  subscriptions: StoredSubscription[],
  fieldsOf: (before: StoredSubscription) => Partial<StoredSubscription>,
) => subscriptions.map((before) => ({ before, after: { ...before, ...fieldsOf(before) } }));

/** An address or a pin of its own takes a car off its site. */
function placeAfter(tx: Context, before: Terms, edit: SubscriptionEdit) {
  const { address, lat, lng } = { ...before, ...changesOf<Terms>(before, edit) };
  const hasMoved = address !== before.address || lat !== before.lat || lng !== before.lng;
  const { siteId = hasMoved ? null : before.siteId } = edit;
  return placeFor(tx, { siteId, address, lat, lng });
}

export const editSubscription = (ctx: Context, id: string, edit: SubscriptionEdit) =>
  change(ctx, id, edit, async (tx, { named, others, partners }) => {
    const { id: sentId = id, seenRev, wholeCar, weekdays, ...given } = edit;
    if (sentId !== id) throw badInput({ id: problem("id_differs") });
    const terms = changesOf<Terms>(named, {
      ...given,
      ...(await placeAfter(tx, named, edit)),
      weekdays: weekdays && inWeekOrder(weekdays),
    });
    // The same partner, named again, is asked again if they had said no.
    if (edit.partnerId) terms.partnerId = edit.partnerId;
    const changes: Change[] = [];
    for (const before of [named, ...others]) {
      const own = before === named ? terms : ofTheCar({ ...named, ...terms }, terms);
      const after = withTerms(before, own, dateOf(tx.now()));
      await requireValidTerms(tx, after, own, partners);
      changes.push({ before, after });
    }
    return changes;
  });

export const pauseSubscription = (ctx: Context, id: string, { from, to, ...scope }: PauseInput) =>
  change(ctx, id, scope, (tx, { named, others }) => {
    const today = dateOf(tx.now());
    const max = SUBSCRIPTION_LIMITS.pauses;
    if (to < from) throw badInput({ to: problem("dates_reversed") });
    if (to < today) throw badInput({ to: problem("date_in_past") });
    if (endsBefore(named, from > today ? from : today)) {
      throw fieldAgainstRule("from", "subscription_ended");
    }
    return changesSetting(
      [named, ...others.filter((each) => !endsBefore(each, from))],
      (before) => {
        const pauses = withPause(before.pauses, { from, to });
        if (pauses.length > max) throw againstRule("too_many_pauses", { max });
        return { pauses };
      },
    );
  });

export const resumeSubscription = (ctx: Context, id: string, { from, ...scope }: ResumeInput) =>
  change(ctx, id, scope, (tx, { named, others }) =>
    changesSetting([named, ...others], ({ pauses }) => ({
      pauses: pauses.flatMap((pause) =>
        from && pause.from !== from ? [pause] : endedPauses([pause], dateOf(tx.now())),
      ),
    })),
  );

/** A stop never lengthens a subscription. */
export const stopSubscription = (ctx: Context, id: string, { lastDate, ...scope }: StopInput) =>
  change(ctx, id, scope, (_tx, { named, others }) => {
    if (endsBefore(named, lastDate)) throw fieldAgainstRule("lastDate", "subscription_ended");
    const running = others.filter((each) => !endsBefore(each, lastDate));
    return changesSetting([named, ...running], () => ({ endDate: lastDate, stopped: true }));
  });
