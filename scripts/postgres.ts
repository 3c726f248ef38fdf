import { existsSync, readdirSync } from "node:fs";
import { delimiter, join } from "node:path";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

export const NO_POSTGRES =
  "PostgreSQL is not installed. Get it with `apt-get install postgresql`, or put initdb on PATH.";

/** The folder of PostgreSQL's programs, if there is one. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  return [
    ...versions
      .sort((a, b) => Number(b) - Number(a))
      .map((version) => join(DEBIAN_VERSIONS, version, "bin")),
    ...(process.env.PATH ?? "").split(delimiter),
  ].find((folder) => existsSync(join(folder, "initdb")));
}
