const INVARIANTS = {
  1: "Every recorded event is on the phone or the server, unless the partner removed it.",
  2: "Each id has one outcome, in order, under its own assignment and account.",
  3: "Without outside interference no event is refused.",
  4: "The view never goes backwards, doubles a photo or revives a removed one.",
  5: "Completed means 2 + 2 stored photos and every tick.",
  6: "A booking has at most one live assignment, and a partner's slots never overlap.",
  7: "At most one credit per assignment, none while flagged; no balance below zero.",
  8: "Being offline never counts as a failed try, and a stuck job blocks nothing else.",
  9: "No ping is stored outside duty or an active job.",
  10: "Once faults stop and Retry is tapped, the outbox empties and the view equals the server.",
  11: "Late work completes a booking that nobody has reached, and is no second credit unasked.",
  12: "No credit without a good fix within 200 m at the step or on both sides, unless staff gave it.",
  13: "No job awaits GPS for ever.",
  14: "Every job that a phone finished is credited once or in front of staff, also after a restore.",
};

export class BrokenInvariant extends Error {
  constructor(invariant, detail) {
    super(`Invariant ${invariant}: ${INVARIANTS[invariant]}\n${detail}`);
    this.invariant = invariant;
  }
}

export function ensure(invariant, holds, detail) {
  if (!holds) throw new BrokenInvariant(invariant, detail);
}

export const hasRepeats = (items) => new Set(items).size !== items.length;
