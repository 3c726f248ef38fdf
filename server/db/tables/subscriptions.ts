export type SubscriptionTables = Record<never, never>;
