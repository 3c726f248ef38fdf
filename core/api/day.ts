export type DayCalls = Record<never, never>;
