import { HOME, shifted, source, START_MS } from "./company";

const { timeOf } = source("core/time.ts");

export const GATE = shifted(HOME, 600, 400);

const CARS = [
  ["White", "Maruti Suzuki", "Swift"],
  ["Silver", "Honda", "City"],
  ["Red", "Tata", "Nexon"],
  ["Grey", "Hyundai", "Creta"],
];

/** Gives the partner cars at one place, in touching 12-minute slots from 6:00 or `fromMinute` on. */
export async function giveRound(company, partner, count, { fromMinute = 0, ...details } = {}) {
  const slotAt = (n) => timeOf(START_MS + (fromMinute + n * 12) * 60_000);
  const jobs = [];
  for (let n = 0; n < count; n++) {
    const [carColour, carMake, carModel] = CARS[n % CARS.length];
    const car = { carColour, carMake, carModel, plate: `KA01MW${4101 + fromMinute + n}` };
    const slot = { slotStart: slotAt(n), slotEnd: slotAt(n + 1), payoutAmountPaise: 18_00 };
    const place = { ...GATE, address: "Test Lakeside, Varthur Main Road", bay: `B2-${n + 1}` };
    jobs.push(await company.job(partner, { ...car, ...slot, ...place, ...details }));
  }
  return jobs;
}

/** Counts the taps that are not ticks, across restarts too. */
export async function countTaps(phone) {
  phone.taps = 0;
  await phone.context.exposeFunction("countTap", () => phone.taps++);
  await phone.context.addInitScript(() => {
    const count = ({ target }) => target.closest("[role=checkbox]") || window.countTap();
    addEventListener("click", count, true);
  });
}
