/** One-tap reasons. They are stored as codes, so that each reader sees their own language. */
export const PRESETS = [
  "car_missing",
  "entry_refused",
  "no_water",
  "damage",
  "cannot_reach",
  "unwell",
  "pay_wrong",
  "cannot_send",
] as const;
export type Preset = (typeof PRESETS)[number];

/** Those offered for a cancellation, for a report, and for a report on a finished job. */
export const PRESETS_FOR = {
  cancel: ["car_missing", "entry_refused", "cannot_reach", "unwell"],
  report: ["car_missing", "entry_refused", "no_water", "damage"],
  finished: ["pay_wrong", "cannot_send", "damage"],
} satisfies Record<string, Preset[]>;

export const meansCannotDo = (preset: Preset): boolean =>
  preset === "car_missing" || preset === "entry_refused";
