import type { Job } from "core/api/job";
import { formatPlate } from "core/plate";
import { i18n } from "i18n";
import { joined } from "./joined";

const spaced = (...words: (string | null)[]) => words.filter(Boolean).join(" ");

/** A painted plate's last four digits, with what stands before and after them. */
export function plateParts(plate: string): [string, string, string] {
  const painted = formatPlate(plate);
  const [, before = "", digits = painted, after = ""] = painted.match(/^(.*)(\d{4})(.*)$/) ?? [];
  return [before, digits, after];
}

/** "White Maruti Suzuki Swift". */
export const describeCar = (job: Job): string => spaced(job.carColour, job.carMake, job.carModel);

/** What finds a car in a basement, in one short line: "B2-14 · White Swift". */
export const describeBay = (job: Job): string =>
  joined(job.bay, spaced(job.carColour ?? job.carMake, job.carModel));

/** The shortest name that finds a car: "B2-14 · 4101", or with no bay its plate. */
export const nameCar = (job: Job): string =>
  job.bay ? `${job.bay} · ${plateParts(job.plate)[1]}` : formatPlate(job.plate);

/** A place's name and address. A finished job has no address, so any of its jobs may give it. */
export function describePlace(jobs: Job[]): { name: string; address: string | null } {
  const site = jobs.find((job) => job.siteName)?.siteName;
  const address = jobs.find((job) => job.address)?.address ?? null;
  return { name: site ?? i18n.t("today.cars", { count: jobs.length }), address };
}
