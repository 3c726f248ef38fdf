import type * as Sentry from "./sentry";

// Decided as the bundle is made, so a build with no DSN holds none of Sentry's code.
const sentry: typeof Sentry | null = process.env.EXPO_PUBLIC_SENTRY_DSN
  ? require("./sentry")
  : null;

export const startCrashReports = (): void => sentry?.start();

export const reportCrash = (error: unknown): void => sentry?.report(error);
