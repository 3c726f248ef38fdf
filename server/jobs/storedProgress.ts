import type { JobProgress } from "core/job/progress";

// A job's outcomes are keyed by event ids. Each key is new to V8, so they take four times as long
// to parse as all the rest of its progress, and lists leave them as text.

/** They hold no braces, and in anyone's own words the quotes would be escaped. */
const OUTCOMES = /"outcomes":\{[^}]*\}/;
const NO_OUTCOMES = '"outcomes":{}';

export const readProgress = (stored: string) => JSON.parse(stored) as JobProgress;

/** The progress with its outcomes left empty. */
export const skimProgress = (stored: string) => readProgress(stored.replace(OUTCOMES, NO_OUTCOMES));

/** Puts the outcomes back into the JSON of skimmed jobs, whose progress is given in the same order. */
export function restoreOutcomes(json: string, stored: string[]): string {
  let next = 0;
  return json.replaceAll(NO_OUTCOMES, () => OUTCOMES.exec(stored[next++]!)![0]);
}
