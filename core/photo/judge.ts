import { sharpnessOf, strongEdgeShare } from "./edges";
import type { GreyImage } from "./grey";

export { type GreyImage, greyOf } from "./grey";

/** The thresholds hold for a smoothly shrunk copy with this long edge. */
export const JUDGED_EDGE_PX = 128;

/** Dark means that the 95th percentile of luma is under 40. */
const DARK = { luma: 40, share: 0.95 };
const COVERED_EDGE_SHARE = 0.005;
const BLURRED_SHARPNESS = 0.505;

export type PhotoFault = "dark" | "blurred";

function isDark({ luma }: GreyImage): boolean {
  let dark = 0;
  for (let at = 0; at < luma.length; at++) if (luma[at]! < DARK.luma) dark++;
  return dark >= DARK.share * luma.length;
}

/** Why a photo may prove nothing. A covered lens counts as dark. Bare paint can read as blurred. */
export function judgePhoto(grey: GreyImage): PhotoFault | null {
  if (isDark(grey) || strongEdgeShare(grey) < COVERED_EDGE_SHARE) return "dark";
  return sharpnessOf(grey) < BLURRED_SHARPNESS ? "blurred" : null;
}
