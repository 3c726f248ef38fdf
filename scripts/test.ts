// `npm test` runs these suites, and `npm test -- vitest core/route` runs one with its own arguments.
import { findPostgres, NO_POSTGRES } from "./postgres";
import { jest, playwright, runSuites, vitest } from "./suites";

await runSuites({
  vitest: vitest("test"),
  ...(!findPostgres() && { "vitest on PostgreSQL": () => ({ skipped: NO_POSTGRES }) }),
  jest,
  playwright: playwright("flows"),
});
