import { SECOND_MS } from "core/time";

/** Staff leave a list open at a desk, and partners' work should appear in it. */
export const LIVE = { everyMs: 30 * SECOND_MS };
