import { useEffect, useState } from "react";

/** Long enough to see that a card has changed, with a thumb already on its way. */
const SETTLE_MS = 1500;

/**
 * The place in a list from which its cards have just changed or moved, or else Infinity. Each card
 * is given as what it shows. More cards at the end move nothing.
 */
export function useMovedFrom(cards: string[]): number {
  const [seen, setSeen] = useState({ cards, movedFrom: Infinity });
  if (cards.join() !== seen.cards.join()) {
    const changedAt = seen.cards.findIndex((card, at) => card !== cards[at]);
    setSeen({ cards, movedFrom: Math.min(seen.movedFrom, changedAt < 0 ? Infinity : changedAt) });
  }
  useEffect(() => {
    if (seen.movedFrom === Infinity) return undefined;
    const timer = setTimeout(() => setSeen({ ...seen, movedFrom: Infinity }), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [seen]);
  return seen.movedFrom;
}
