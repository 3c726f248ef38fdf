import { findPostgres, NO_POSTGRES } from "../scripts/postgres.ts";

const hasPostgres = findPostgres() !== undefined;
if (!hasPostgres) {
  if (process.env.CI === "true") throw new Error(NO_POSTGRES);
  console.warn(`The server's tests on PostgreSQL are skipped. ${NO_POSTGRES}`);
}

const BUILD = "server/testing/buildSetup.ts";
// No test is timed. The limits only end one that hangs.
const shared = { include: ["server/**/*.test.ts"], testTimeout: 120_000, hookTimeout: 120_000 };
const onSqlite = { test: { ...shared, name: "server-sqlite", globalSetup: [BUILD] } };
const onPostgres = {
  test: {
    ...shared,
    name: "server-postgres",
    // These use no database, or only the demo's.
    exclude: ["server/demo/**", "server/photos/**", "server/http/webApp.test.ts"],
    globalSetup: [BUILD, "server/testing/postgresSetup.ts"],
  },
};

export default hasPostgres ? [onSqlite, onPostgres] : [onSqlite];
