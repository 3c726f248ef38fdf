export type SubscriptionCalls = Record<never, never>;
