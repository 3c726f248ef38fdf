import type { Point } from "../geo";
import { type Problem, problem } from "../problem";
import { plainDigits } from "./digits";

const NUMBER = String.raw`(-?\d{1,3}\.\d+)`;
const DEGREES = String.raw`(\d{1,3}(?:\.\d+)?)°\s*(?:(\d+)['′]\s*(?:([\d.]+)["″])?)?\s*`;

// A link can hold several points. The place itself (!3d) comes before the map's centre (@).
const DECIMAL_FORMS = [
  String.raw`!3d${NUMBER}!4d${NUMBER}`,
  String.raw`mlat=${NUMBER}&mlon=${NUMBER}`,
  String.raw`(?:[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?|/(?:place|search)/)${NUMBER},[\s+]*${NUMBER}`,
  String.raw`(?:@|[?&]ll=|^geo:)${NUMBER},${NUMBER}`,
  String.raw`^\(?${NUMBER}[\s,;]+${NUMBER}\)?$`,
].map((form) => new RegExp(form));
const COMPASS_FORM = new RegExp(String.raw`^${DEGREES}([NS])[\s,]*${DEGREES}([EW])$`, "i");

function compassDegrees([degrees, minutes = "0", seconds = "0", side = ""]: string[]): number {
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[SW]/i.test(side) ? -size : size;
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
  const text = plainDigits(typed).trim().replace(/%2C/gi, ",").replace(/%20/g, " ");
  const point = findPoint(text);
  if (!point) return problem(/^https?:/i.test(text) ? "link_without_pin" : "not_a_pin");
  if (!(Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180)) return problem("not_a_pin");
  // Swapped, every place in India lands in the Arctic.
  return point.lat > 67 && point.lng > 5 && point.lng < 38 ? problem("pin_swapped") : point;
}
