import { shifted } from "core/geo";
import { STARTER_PACKAGES } from "core/starterPackages";
import { stringify } from "csv-stringify/sync";
import { TEMPLATE_HEADINGS } from "../sheets/columns";
import { HOME } from "./harness";
import { acceptProposed } from "./subscriptions";

const CARS_A_PARTNER = 15;
const CARS_A_SITE = 24;
const DAYS = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const NAMES = ["Asha", "Joseph", "सीमा", "Farah", "Vikram", "Meena", "Arjun", "Lakshmi", "Imran"];
const SURNAMES = ["Rao", "Nair", "Khan", "Gowda", "Iyer", "Singh", "D'Souza", "Reddy"];
const COLOURS = ["White", "Silver", "Grey", "Black", "Red", "Blue"];
const MODELS = [
  ["Maruti Suzuki", "Swift"],
  ["Hyundai", "Creta"],
  ["Tata", "Nexon"],
  ["Honda", "City"],
  ["Toyota", "Innova"],
  ["Kia", "Seltos"],
];

function seeded(seed) {
  const next = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  return { next, pick: (list) => list[Math.floor(next() * list.length)] };
}

const samplePartnerPhone = (n) => `+91900${2_000_000 + n}`;

/** Sites lie 700 m apart around HOME. Four in five are basements. */
const sampleSite = (n) => {
  const { lat, lng } = shifted(
    HOME,
    (Math.floor(n / 5) % 25) * 700 - 1400,
    ((n % 5) + Math.floor(n / 125) * 5) * 700 - 1400,
  );
  return {
    name: `Sample Towers ${n + 1}`,
    address: `${n + 1} Sample Road, Bengaluru`,
    lat: Number(lat.toFixed(6)),
    lng: Number(lng.toFixed(6)),
    isBasement: n % 5 !== 4,
  };
};

/**
 * The sample company as a sheet's rows, by heading. Each car is cleaned from Monday to Saturday
 * between 5 and 9 am, and with `interiors` has a second row for a weekly interior clean. There are
 * 24 cars to a site and, with `partners`, 15 to a partner.
 */
export function sampleRows({ start, cars = 600, interiors = true, partners = true, seed = 7 }) {
  const { next, pick } = seeded(seed);
  return Array.from({ length: cars }, (_, n) => {
    const site = sampleSite(Math.floor(n / CARS_A_SITE));
    const [Make, Model] = pick(MODELS);
    const letters = String.fromCharCode(
      65 + (Math.floor(n / 234_000) % 26),
      65 + (Math.floor(n / 9000) % 26),
    );
    const daily = {
      Customer: `${pick(NAMES)} ${pick(SURNAMES)} (sample)`,
      Phone: String(9_000_100_000 + n),
      Site: site.name,
      ...(n % CARS_A_SITE === 0 && { Address: site.address, Pin: `${site.lat}, ${site.lng}` }),
      Bay: `${site.isBasement ? "B1" : "G"}-${(n % CARS_A_SITE) + 1}`,
      Make,
      Model,
      Colour: pick(COLOURS),
      Plate: `KA00${letters}${1000 + ((n * 37) % 9000)}`,
      Package: STARTER_PACKAGES[0].name,
      Days: "Mon-Sat",
      Time: "5-9 am",
      Pay: "18",
      Start: start,
      "Partner phone": partners ? samplePartnerPhone(Math.floor(n / CARS_A_PARTNER)) : "",
      Notes: next() < 0.1 ? "Key with the guard" : "",
    };
    const { Address, Pin, ...same } = daily;
    const interior = {
      Package: STARTER_PACKAGES[1].name,
      Days: DAYS[n % 6],
      Time: "9-11 am",
      Pay: "90",
    };
    return interiors ? [daily, { ...same, ...interior }] : [daily];
  }).flat();
}

export const csvOf = (rows, columns = TEMPLATE_HEADINGS) =>
  Buffer.from(stringify(rows, { header: true, columns }));

export const sampleSheet = (options) => csvOf(sampleRows(options));

export const SHEET_TYPE = { "content-type": "application/octet-stream" };

export const importSheet = (staff, bytes, query = "commit=true") =>
  staff.ok(`POST /staff/subscriptions/import?${query}`, bytes, SHEET_TYPE);

/** The approved partners whom the sheet names. Each has `site`, where their first car is. */
export async function samplePartners(server, cars = 600) {
  const { pick } = seeded(11);
  const partners = [];
  for (let n = 0; n * CARS_A_PARTNER < cars; n++) {
    const fullName = `${pick(NAMES)} ${pick(SURNAMES)} ${n + 1} (sample)`;
    const partner = await server.partner({ fullName, phone: samplePartnerPhone(n) });
    const site = sampleSite(Math.floor((n * CARS_A_PARTNER) / CARS_A_SITE));
    partners.push({ ...partner, fullName, site });
  }
  return partners;
}

/**
 * Sets the company up on a test server, from its today. With `accept`, each partner has accepted
 * their cars. Set the clock before 5 am for a whole morning, since no slot is made in the past.
 */
export async function sampleCompany(server, { accept = true, cars = 600, ...options } = {}) {
  const staff = await server.staff();
  const partners = await samplePartners(server, cars);
  const result = await importSheet(staff, sampleSheet({ start: server.today(), cars, ...options }));
  if (!result.stored) throw new Error(JSON.stringify(result.problems[0]));
  if (accept && options.partners !== false) for (const each of partners) await acceptProposed(each);
  return { staff, partners, sites: await staff.all("/staff/sites") };
}
