import { QueryClient } from "@tanstack/react-query";
import { SECOND_MS } from "core/time";

// Left to itself, react-query holds an offline write and sends it later, which would queue Accept.
const atOnce = { networkMode: "always", retry: false } as const;

export const queryClient = new QueryClient({
  defaultOptions: { queries: atOnce, mutations: atOnce },
});

/** Staff leave a list open at a desk, and partners' work should appear in it. */
export const LIVE = { everyMs: 30 * SECOND_MS };
