import { groupBy } from "core/groupBy";
import { formatPlate } from "core/plate";
import { countCars } from "core/subscription/terms";
import { dateOf, type LocalDate } from "core/time";
import type { Context } from "../context";
import { lockPartners } from "../db/locks";
import type { AssignedJob } from "../jobs/assignments";
import { tellAboutJobs, tellPartner } from "../messages/system";
import type { StoredSubscription } from "./store";

/** Of several things to tell one partner, the earliest here is told. */
const CAR_KINDS = [
  "cars_proposed",
  "cars_withdrawn",
  "car_stopped",
  "car_paused",
  "car_resumed",
  "cars_edited",
] as const;

interface JobNews {
  kind: "dates_cancelled" | "dates_taken_back" | "dates_changed" | "dates_added";
  partnerId: string;
  job: AssignedJob;
}

interface CarNews {
  kind: (typeof CAR_KINDS)[number];
  partnerId: string;
  plate: string;
  dates: [LocalDate, LocalDate];
}

/** Something that a partner should hear of. An action gathers it all, and then tells each once. */
export type News = JobNews | CarNews;

export const aboutJobs = (kind: JobNews["kind"], jobs: AssignedJob[]): News[] =>
  jobs.map((job) => ({ kind, partnerId: job.partnerId, job }));

/** Without `dates`, it holds from today or from the subscription's first date. */
export function aboutCar(
  ctx: Context,
  kind: CarNews["kind"],
  { partnerId, plate, startDate }: StoredSubscription,
  dates?: CarNews["dates"],
): News[] {
  const today = dateOf(ctx.now());
  const from = startDate > today ? startDate : today;
  return partnerId ? [{ kind, partnerId, plate, dates: dates ?? [from, from] }] : [];
}

function tellAboutCars(tx: Context, partnerId: string, cars: CarNews[]) {
  const byKind = groupBy(cars, ({ kind }) => kind);
  const kind = CAR_KINDS.find((each) => byKind.has(each))!;
  const told = byKind.get(kind)!.sort((a, b) => a.dates[0].localeCompare(b.dates[0]));
  const { plate, dates } = told[0]!;
  // A partner learns a plate only by accepting the car.
  const car: Record<string, string> = kind.startsWith("car_") ? { plate: formatPlate(plate) } : {};
  return tellPartner(tx, partnerId, kind, { count: countCars(told), ...car }, dates);
}

export async function tellPartners(tx: Context, news: News[]): Promise<void> {
  const byPartner = groupBy(news, ({ partnerId }) => partnerId);
  await lockPartners(tx.db, [...byPartner.keys()]);
  for (const [partnerId, own] of byPartner) {
    const changes = own.filter((each) => "job" in each);
    const [kind, another] = new Set(changes.map(({ kind }) => kind));
    // A question needs an answer, so it comes before a change to work that is not today's.
    const isAsked =
      own.some((each) => each.kind === "cars_proposed") &&
      changes.every(({ kind, job }) => kind === "dates_changed" && job.date !== dateOf(tx.now()));
    if (kind && !isAsked) {
      const jobs = changes.map(({ job }) => job);
      await tellAboutJobs(tx, jobs, another ? "dates_changed" : kind);
    } else {
      await tellAboutCars(
        tx,
        partnerId,
        own.filter((each) => "plate" in each),
      );
    }
  }
}
