export type PayRunCalls = Record<never, never>;
