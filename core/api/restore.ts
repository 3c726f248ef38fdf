export type RestoreCalls = Record<never, never>;
