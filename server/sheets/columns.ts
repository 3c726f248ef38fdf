/** Each column's names, the best first. The first is the one in the template. */
const NAMES = {
  customer:
    "Customer, Customer name, Name, Full name, Client, Client name, Owner, Owner name, Resident, Resident name, ग्राहक, ग्राहक का नाम, नाम",
  phone:
    "Phone, Customer phone, Customer mobile, Customer contact, Mobile, Mob, Ph, Contact, Cell, Telephone, Tel, WhatsApp, फ़ोन, मोबाइल",
  site: "Site, Site name, Society, Society name, Apartment, Apartment name, Community, Complex, Building, Building name, Property, साइट, सोसाइटी",
  address: "Address, Site address, Full address, Customer address, Street address, पता",
  pin: "Pin, Map pin, Map link, Maps link, Google Maps, Google Maps link, Map, Maps, Location link, Location pin, Coordinates, Lat long, Lat lng, GPS, Location, पिन, लोकेशन",
  bay: "Bay, Parking bay, Parking, Parking slot, Parking spot, Parking lot, Spot, पार्किंग, बे",
  make: "Make, Car make, Vehicle make, Brand, Car brand, Manufacturer, कंपनी",
  model: "Model, Car model, Vehicle model, मॉडल",
  colour: "Colour, Color, Car colour, Car color, Vehicle colour, Vehicle color, रंग",
  plate:
    "Plate, Number plate, Licence plate, License plate, Registration, Reg, Regn, Car reg, Car registration, Vehicle registration, Vehicle reg, Vehicle number, Vehicle no, Car number, Car no, नंबर प्लेट, गाड़ी नंबर",
  package: "Package, Package name, Plan, Plan name, Service, Service type, Subscription, पैकेज",
  days: "Days, Weekdays, Days of week, Days of the week, Service days, Cleaning days, Day, Frequency, Schedule, दिन",
  time: "Time, Window, Time window, Time slot, Timing, Timings, Times, Preferred time, Slot, Hours, समय",
  pay: "Pay, Partner pay, Payout, Payout amount, Partner payout, Pay per clean, Pay per day, Pay per car, Rate, Amount, भुगतान",
  start:
    "Start, Start date, First date, From date, Date from, Starts, Starts on, Starting date, Joining date, शुरू, शुरुआत",
  end: "End, End date, Last date, To date, Date to, Ends, Ends on, Valid till, Valid until, Expiry, Expiry date, Until, Till, अंत",
  partner:
    "Partner phone, Partner mobile, Partner contact, Regular partner, Partner, Cleaner phone, Cleaner mobile, Cleaner, पार्टनर फ़ोन, पार्टनर",
  notes: "Notes, Note, Remarks, Remark, Comments, Comment, Instructions, नोट",
  // A pin or a time may come as two columns instead.
  lat: "Latitude, Lat",
  lng: "Longitude, Lng, Long, Lon",
  timeFrom: "Start time, From time, Time from, Window start, Slot start",
  timeTo: "End time, To time, Time to, Window end, Slot end",
};

export type Column = keyof typeof NAMES;
/** Where each column that was found stands, counted from 0. */
export type Positions = Partial<Record<Column, number>>;

const COLUMNS = Object.keys(NAMES) as Column[];
const HALVES: Column[] = ["lat", "lng", "timeFrom", "timeTo"];

/** Without case, punctuation or a unit in brackets. */
const keyOf = (heading: string) =>
  heading
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\(.*\)|\u093c/g, "")
    .replace(/[^\p{L}\p{M}\p{N}]/gu, "");

const KEYS = COLUMNS.map((column) => {
  const keys = NAMES[column].split(", ").map(keyOf);
  return { column, keys: keys.flatMap((key) => [key, `${key}no`, `${key}number`]) };
});

export const templateName = (column: Column): string => NAMES[column].split(", ")[0]!;

export const TEMPLATE_HEADINGS = COLUMNS.filter((each) => !HALVES.includes(each)).map(templateName);

export function positionsIn(headings: string[]): Positions {
  const unclaimed = headings.map(keyOf);
  const positions: Positions = {};
  for (const { column, keys } of KEYS) {
    const position = keys.map((key) => unclaimed.indexOf(key)).find((found) => found >= 0);
    if (position === undefined) continue;
    positions[column] = position;
    unclaimed[position] = "";
  }
  // Beside a column of times, a bare From and To are dates.
  const [from, to]: [Column, Column] =
    "time" in positions || "timeFrom" in positions ? ["start", "end"] : ["timeFrom", "timeTo"];
  if (unclaimed.includes("from")) positions[from] ??= unclaimed.indexOf("from");
  if (unclaimed.includes("to")) positions[to] ??= unclaimed.indexOf("to");
  return positions;
}

/** A heading that is used and stands twice, so that either column could be meant. */
export function doubledHeading(headings: string[], positions: Positions): string | undefined {
  const plain = headings.map((heading) => heading.toLowerCase());
  const twice = Object.values(positions).find((at) => plain.lastIndexOf(plain[at]!) !== at);
  return twice === undefined ? undefined : headings[twice];
}

export function missingColumns(positions: Positions): Column[] {
  const has = (...columns: Column[]) => columns.every((column) => column in positions);
  const needed: Column[] = [
    "customer",
    "phone",
    "make",
    "model",
    "plate",
    "package",
    "days",
    "pay",
    "start",
  ];
  if (!has("timeFrom", "timeTo")) needed.push("time");
  if (!has("site")) needed.push("address");
  if (!has("site") && !has("lat", "lng")) needed.push("pin");
  return COLUMNS.filter((column) => needed.includes(column) && !has(column));
}
