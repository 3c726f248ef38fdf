// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- the library ships no types
/// <reference path="./open-location-code.d.ts" />
import { OpenLocationCode } from "open-location-code";
import type { Point } from "../geo";
import { type Problem, problem } from "../problem";

const DIGIT = "[23456789cfghjmpqrvwx]";
const PLUS_CODE = new RegExp(String.raw`\b(?:${DIGIT}{2}){2,4}\+${DIGIT}{2,5}\b`);

/** Where the plus code in some lower-case text points, or null if it holds none. */
export function readPlusCode(text: string): Point | Problem | null {
  const code = PLUS_CODE.exec(text)?.[0];
  if (!code) return null;
  const codes = new OpenLocationCode();
  // A short code stands for a place every 110 km, and only a town's name tells which.
  if (!codes.isFull(code)) return problem("short_plus_code");
  const { latitudeCenter, longitudeCenter, codeLength } = codes.decode(code);
  // Ten digits name a square of 14 m, so more decimals would only be noise.
  const rounded = (degrees: number) => Number(degrees.toFixed(codeLength > 10 ? 6 : 4));
  return { lat: rounded(latitudeCenter), lng: rounded(longitudeCenter) };
}
