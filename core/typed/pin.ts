import type { Point } from "../geo";
import { type Problem, problem } from "../problem";
import { plainText } from "./digits";

const NUMBER = String.raw`(-?\d{1,3}\.\d+)`;
const SIXTIETHS = String.raw`([0-5]?\d(?:\.\d+)?)`;
const DEGREES = String.raw`(\d{1,3}(?:\.\d+)?)(?:[°º]\s*(?:${SIXTIETHS}['′’]\s*(?:${SIXTIETHS}["″”])?)?)?\s*`;

// A link can hold several points. The place itself (the last !3d) or the end of the directions
// comes before the map's centre (@), which for directions is somewhere along the way.
const DECIMAL_FORMS = [
  String.raw`!3d${NUMBER}!4d${NUMBER}(?!.*!3d)`,
  String.raw`mlat=${NUMBER}&mlon=${NUMBER}`,
  String.raw`(?:[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?|/(?:place|search)/)${NUMBER},[\s+]*${NUMBER}`,
  String.raw`^[^@]*/dir/(?:[^@]*/)?${NUMBER},[\s+]*${NUMBER}/?(?:$|[@?])`,
  String.raw`^(?!.*/dir/)(?:.*(?:@|[?&]ll=)|geo:)${NUMBER},${NUMBER}`,
  String.raw`^\(?(?:lat[a-z]*[\s:=]*)?${NUMBER}°?[\s,;]+(?:(?:lng|lon[a-z]*)[\s:=]*)?${NUMBER}°?\)?$`,
].map((form) => new RegExp(form, "s"));
const COMPASS_FORM = new RegExp(String.raw`^${DEGREES}([ns])[\s,]*${DEGREES}([ew])$`);

function compassDegrees([degrees, minutes = "0", seconds = "0", side = ""]: string[]): number {
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[sw]/.test(side) ? -size : size;
}

function findPoint(text: string): Point | null {
  const decimal = DECIMAL_FORMS.map((form) => form.exec(text)).find(Boolean);
  if (decimal) return { lat: Number(decimal[1]), lng: Number(decimal[2]) };
  const compass = COMPASS_FORM.exec(text);
  return (
    compass && { lat: compassDegrees(compass.slice(1, 5)), lng: compassDegrees(compass.slice(5)) }
  );
}

/** Pasted coordinates, or a maps link that holds them. */
export function readPin(typed: string): Point | Problem {
  const text = plainText(typed).replace(/%2c/g, ",").replace(/%20/g, " ");
  const point = findPoint(text);
  if (!point) return problem(/https?:/.test(text) ? "link_without_pin" : "not_a_pin");
  const { lat, lng } = point;
  // Swapped, every place in India lands in the Arctic or beyond the pole.
  if (lat > 67 && lat < 98 && lng > 5 && lng < 38) return problem("pin_swapped");
  // Apps write 0,0 for a place that they don't know.
  const isPlace = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isPlace ? point : problem("not_a_pin");
}
