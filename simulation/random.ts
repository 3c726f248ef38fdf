import { createHash } from "node:crypto";

/** The same seed gives the same stream. */
export function createRandom(seed) {
  let count = 0;
  const bytes = () => createHash("md5").update(`${seed}:${count++}`).digest();
  const fraction = () => bytes().readUInt32BE() / 2 ** 32;
  const between = (least, most) => least + Math.floor(fraction() * (most - least + 1));
  return {
    between,
    chance: (odds) => fraction() < odds,
    pick: (items) => items[between(0, items.length - 1)],
    /** From `[weight, item]` pairs. */
    weighted(pairs) {
      let left = fraction() * pairs.reduce((sum, [weight]) => sum + weight, 0);
      return pairs.find(([weight]) => (left -= weight) < 0)[1];
    },
    id: () =>
      bytes()
        .toString("hex")
        .replace(/(.{8})(.{4}).(.{3}).(.{3})/, "$1-$2-4$3-8$4-"),
  };
}
