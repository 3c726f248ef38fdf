import type { Glyph } from "types";
import type { Tone } from "utils/theme";
import { create } from "zustand";

export interface Question {
  icon: Glyph;
  tone?: Tone;
  title: string;
  lines?: string[];
  /** The filled button. Where a choice costs the partner something, this is the safe one. */
  main: string;
  other?: string;
  /** Adds a way out, for a question whose answers both go on. */
  closable?: boolean;
}

/** Null when the question was dismissed. */
export type Answer = "main" | "other" | null;

export const usePrompt = create<{ open: (Question & { answer(answer: Answer): void }) | null }>(
  () => ({ open: null }),
);

export const dismissPrompt = () => usePrompt.getState().open?.answer(null);

/** Puts a question in a sheet over the screen. `Alert` would do nothing in a browser. */
export function ask(question: Question): Promise<Answer> {
  dismissPrompt();
  return new Promise((resolve) => {
    const answer = (given: Answer) => {
      usePrompt.setState({ open: null });
      resolve(given);
    };
    usePrompt.setState({ open: { ...question, answer } });
  });
}
