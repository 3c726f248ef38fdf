import type { Offer } from "./api/offer";
import { bySlot, type Slot, slotsOverlap, startOf } from "./time";

/** Offers at one place on one day that one partner could take together. */
export interface Run extends Slot {
  key: string;
  /** In slot order. */
  offers: [Offer, ...Offer[]];
  payPaise: number;
  /** What a partner should know before the tap. All the run's offers have it. */
  snag: "overlaps" | "ended" | null;
}

/** Nearest first, as the offers come. `held` are the slots that the partner has already. */
export function runsOf(offers: Offer[], held: Slot[], nowMs: number): Run[] {
  const places = new Map<string, Run[]>(offers.map(({ placeKey }) => [placeKey, []]));
  for (const offer of [...offers].sort(bySlot)) {
    const { id, date, slotStart, slotEnd, payoutAmountPaise } = offer;
    const overlaps = held.some((slot) => slotsOverlap(slot, offer));
    const snag = overlaps ? "overlaps" : startOf(date, slotEnd) <= nowMs ? "ended" : null;
    const runs = places.get(offer.placeKey)!;
    const run = runs.find(
      (one) => one.date === date && one.snag === snag && one.slotEnd <= slotStart,
    );
    if (run) {
      run.offers.push(offer);
      run.slotEnd = slotEnd;
      run.payPaise += payoutAmountPaise;
    } else {
      runs.push({
        key: id,
        offers: [offer],
        date,
        slotStart,
        slotEnd,
        payPaise: payoutAmountPaise,
        snag,
      });
    }
  }
  const all = [...places.values()].flat();
  // What cannot be taken goes last.
  return [
    ...all.filter(({ snag }) => snag !== "overlaps"),
    ...all.filter(({ snag }) => snag === "overlaps"),
  ];
}
