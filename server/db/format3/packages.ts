import type { MigratingDb, Migration } from "../migration";
import { searchTextOf } from "../search";

/** Of packages with one name, the oldest keeps it, and the others become "Name (2)" and so on. */
async function numberNamesakes(db: MigratingDb) {
  const stored = await db
    .selectFrom("packages")
    .select(["id", "name"])
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
  const keyOf = (name: unknown) => searchTextOf(String(name));
  const inUse = new Set(stored.map(({ name }) => keyOf(name)));
  const seen = new Set<string>();
  for (const { id, name } of stored) {
    if (seen.has(keyOf(name))) {
      let number = 2;
      while (inUse.has(keyOf(`${name} (${number})`))) number++;
      const numbered = `${name} (${number})`;
      inUse.add(keyOf(numbered));
      await db.updateTable("packages").set({ name: numbered }).where("id", "=", id!).execute();
    }
    seen.add(keyOf(name));
  }
}

export const packages: Migration = () => [
  `alter table packages add column minutes integer not null default 12`,
  `alter table packages add column retired integer not null default 0`,
  numberNamesakes,
  `create unique index packages_by_name on packages (lower(name))`,
];
