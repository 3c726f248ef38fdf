import { isDeepStrictEqual } from "node:util";
import type { Package } from "core/api/booking";
import { problem } from "core/problem";
import type { PackageInput } from "core/schemas/package";
import { type Context, instantNow, inTransaction } from "../context";
import { searchTextOf } from "../db/search";
import type { PackageRow } from "../db/tables/packages";
import { badInput, fieldAgainstRule, requireAsSeen } from "../refusal";

export const packageView = ({ id, name, checklist, minutes, retired }: PackageRow): Package => ({
  id,
  name,
  checklist: JSON.parse(checklist),
  minutes,
  retired: retired === 1,
});

/** The package that staff chose for something new. */
export async function choosablePackage(tx: Context, id: string): Promise<PackageRow> {
  const query = tx.db.selectFrom("packages").selectAll().where("id", "=", id);
  const chosen = await query.executeTakeFirst();
  if (!chosen) throw badInput({ packageId: problem("unknown_package") });
  if (chosen.retired) throw badInput({ packageId: problem("package_retired") });
  return chosen;
}

/** Where `minutes` or `retired` is left out, a package that exists keeps its own. */
export const savePackage = (ctx: Context, input: PackageInput): Promise<Package> =>
  inTransaction(ctx, async (tx) => {
    const { id, seenPackage, ...wanted } = input;
    const { name, minutes, retired } = wanted;
    // Packages are few and never removed, so locking them all puts two saves in order.
    const everyPackage = tx.db.selectFrom("packages").selectAll();
    await everyPackage.orderBy("id").forNoKeyUpdate().execute();
    const stored = (await everyPackage.execute()).map(packageView);
    const current = stored.find((each) => each.id === id);
    if (current && !isDeepStrictEqual(current, { ...current, ...wanted })) {
      requireAsSeen(seenPackage && { ...current, ...seenPackage }, current);
    }
    // As an imported sheet names a package: whatever its case, spaces and punctuation.
    if (stored.some((each) => each !== current && searchTextOf(each.name) === searchTextOf(name))) {
      throw fieldAgainstRule("name", "package_name_taken");
    }
    const content = {
      name,
      checklist: JSON.stringify(input.checklist),
      minutes,
      retired: retired === undefined ? undefined : retired ? (1 as const) : (0 as const),
    };
    const saved = await tx.db
      .insertInto("packages")
      .values({ id, ...content, createdAt: instantNow(tx) })
      .onConflict((existing) => existing.column("id").doUpdateSet(content))
      .returningAll()
      .executeTakeFirstOrThrow();
    return packageView(saved);
  });
