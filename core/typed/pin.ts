import type { Point } from "../geo";
import { isProblem, type Problem, problem } from "../problem";
import { plainText } from "./digits";
import { readPlusCode } from "./plusCode";

const LAT = String.raw`(?<lat>-?\d{1,3}\.\d+)`;
const LNG = String.raw`(?<lng>-?\d{1,3}\.\d+)`;
const SIXTIETHS = String.raw`([0-5]?\d(?:\.\d+)?)`;
const DEGREES = String.raw`(\d{1,3}(?:\.\d+)?)(?:[°º]\s*(?:${SIXTIETHS}['′’]\s*(?:${SIXTIETHS}["″”])?)?)?\s*`;

// A link can hold several points. These name the place itself, or the end of the directions.
const PLACE_FORMS = [
  String.raw`!3d${LAT}!4d${LNG}(?!.*!3d)`,
  String.raw`mlat=${LAT}&mlon=${LNG}`,
  String.raw`(?:[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?|/(?:place|search)/)${LAT},[\s+]*${LNG}`,
  String.raw`^[^@]*/dir/(?:[^@]*/)?${LAT},[\s+]*${LNG}/?(?:$|[@?])`,
  // "!1m0" is a later stop, given without coordinates.
  String.raw`!2m2!1d${LNG}!2d${LAT}(?!.*!1(?:d|m0))`,
  String.raw`^geo:${LAT},${LNG}`,
  String.raw`^\(?(?:lat[a-z]*[\s:=]*)?${LAT}°?[\s,;]+(?:(?:lng|lon[a-z]*)[\s:=]*)?${LNG}°?\)?$`,
].map((form) => new RegExp(form, "s"));

const COMPASS_FORM = new RegExp(
  String.raw`(?<![\d.°º'′’])${DEGREES}([ns])[\s,+]*${DEGREES}([ew])\b`,
);
const VIEW_CENTRE = new RegExp(`(?:@|[?&]ll=)${LAT},${LNG}`);
const DIRECTIONS = /\/dir\/|[?&](?:saddr|origin|route)=/;
/** Among other words, only so many decimals tell coordinates from a price or a time. */
const ANY_PAIR =
  /(?<![\d.])(-?\d{1,3}\.\d{3,})°?[\s,;+~/]+(?:(?:lng|lon[a-z]*)[\s:=]*)?(-?\d{1,3}\.\d{3,})/g;

const ZOOM = /,(\d+(?:\.\d+)?)z\b|(?:[?&](?:z|zoom|lvl)|#map)=(\d+)/;
const SATELLITE_HEIGHT = /@[\d.,-]+,(\d+)m\b/;
/** A map that shows a few streets is centred on the place meant. */
const CLOSE_VIEW = { zoom: 16, heightM: 2000 };

function isWideView(text: string): boolean {
  const zoom = ZOOM.exec(text);
  if (zoom) return Number(zoom[1] ?? zoom[2]) < CLOSE_VIEW.zoom;
  return Number(SATELLITE_HEIGHT.exec(text)?.[1]) > CLOSE_VIEW.heightM;
}

function pointIn(text: string, forms: RegExp[]): Point | null {
  const place = forms.map((form) => form.exec(text)?.groups).find(Boolean);
  return place ? { lat: Number(place.lat), lng: Number(place.lng) } : null;
}

function compassDegrees([degrees, minutes = "0", seconds = "0", side = ""]: string[]): number {
  const size = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return /[sw]/.test(side) ? -size : size;
}

function compassPoint(text: string): Point | null {
  const parts = COMPASS_FORM.exec(text);
  return parts && { lat: compassDegrees(parts.slice(1, 5)), lng: compassDegrees(parts.slice(5)) };
}

function onlyPair(text: string): Point | Problem | null {
  const [first, ...others] = [...text.matchAll(ANY_PAIR)].map(([, lat, lng]) => ({
    lat: Number(lat),
    lng: Number(lng),
  }));
  if (!first) return null;
  if (others.some(({ lat, lng }) => lat !== first.lat || lng !== first.lng)) {
    return problem("several_pins");
  }
  return first;
}

function findPoint(text: string): Point | Problem | null {
  const named = pointIn(text, PLACE_FORMS);
  // Any other point in directions is their start, or somewhere along the way.
  if (named || DIRECTIONS.test(text)) return named;
  const code = readPlusCode(text);
  if (code && !isProblem(code)) return code;
  const point = compassPoint(text) ?? pointIn(text, [VIEW_CENTRE]) ?? onlyPair(text);
  return point && isWideView(text) ? problem("wide_view") : (point ?? code);
}

/** Any text that holds one exact place: coordinates, a maps link or a plus code. */
export function readPin(typed: string): Point | Problem {
  const text = plainText(typed)
    .replace(/%2c/g, ",")
    .replace(/%20/g, " ")
    .replace(/%2b/g, "+")
    .replace(/%c2%b0/g, "°")
    .replace(/%22/g, '"');
  const point = findPoint(text);
  if (!point) return problem(/https?:/.test(text) ? "link_without_pin" : "not_a_pin");
  if (isProblem(point)) return point;
  const { lat, lng } = point;
  // Swapped, every place in India lands in the Arctic or beyond the pole.
  if (lat > 67 && lat < 98 && lng > 5 && lng < 38) return problem("pin_swapped");
  // Apps write 0,0 for a place that they don't know.
  const isPlace = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isPlace ? point : problem("not_a_pin");
}
