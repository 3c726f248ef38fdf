export interface Spot {
  x: number;
  y: number;
}

export const HEAD_RADIUS = 13;
/** How far a pin's head stands above its tip. */
export const PIN_HEIGHT = 24;

const APART = 2 * HEAD_RADIUS + 2;
const RINGS = 6;

/** The places for a head, best first: upright, then leaning either way, then further out. */
const OFFSETS = Array.from({ length: RINGS }, (_, ring) => {
  const reach = PIN_HEIGHT + ring * APART;
  const count = 6 * (ring + 1);
  return Array.from({ length: count }, (_, turn) => {
    const angle = ((turn % 2 ? 1 : -1) * Math.ceil(turn / 2) * 2 * Math.PI) / count;
    return { x: reach * Math.sin(angle), y: -reach * Math.cos(angle) };
  });
}).flat();

/** Where to draw each pin's head so that it covers no other, and none of `clearOf`. */
export function placeHeads(
  tips: Spot[],
  box: { width: number; height: number },
  clearOf: Spot[] = [],
): Spot[] {
  const heads: Spot[] = [];
  const gap = (a: Spot, b: Spot) => Math.hypot(a.x - b.x, a.y - b.y);
  const isFree = (spot: Spot) =>
    Math.min(spot.x, spot.y, box.width - spot.x, box.height - spot.y) >= HEAD_RADIUS &&
    heads.every((head) => gap(head, spot) >= APART) &&
    clearOf.every((other) => gap(other, spot) >= HEAD_RADIUS + 9);
  for (const tip of tips) {
    const spots = OFFSETS.map(({ x, y }) => ({ x: tip.x + x, y: tip.y + y }));
    heads.push(spots.find(isFree) ?? spots[0]!);
  }
  return heads;
}
