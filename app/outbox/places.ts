import type { Job } from "core/api/job";
import type { Fix, JobEvent } from "core/job/events";
import { awaitsGps, changesWait } from "core/job/gps";
import { earnsCredit } from "core/job/pay";
import { isUnfinished, pinOf } from "core/job/progress";
import { GPS_GAP_MAX_MS } from "core/job/thresholds";
import { followFix } from "core/job/trail";
import { type Contents, type Lane, lanesOf, withLane, withMeta } from "./contents";
import { append } from "./enqueue";
import type { Stamper } from "./stamps";
import type { JobOf } from "./view";

const carriesLastFix = (event: JobEvent) => "lastFix" in event;

/** The partner's other phone saw no gate, so it can say nothing of a job done on this one. */
export const awaitsThisPhone = ({ sent, waiting }: Lane, job: Job): boolean =>
  awaitsGps(job) && (sent.some(carriesLastFix) || waiting.some(carriesLastFix));

interface PlaceParts {
  stamper: Stamper;
  jobOf: JobOf;
  newId(): string;
}

/** Proving a place with no GPS: keeps the last good fix, and records the next on the jobs that await it. */
export function createPlaces({ stamper, jobOf, newId }: PlaceParts) {
  const awaiting = (contents: Contents) =>
    lanesOf(contents).filter((lane) => awaitsThisPhone(lane, jobOf(lane)));

  const isOverdue = (lane: Lane) =>
    jobOf(lane).awaitingGps.some(
      ({ seenAt }) => stamper.now() - Date.parse(seenAt) > GPS_GAP_MAX_MS,
    );

  function withLocated(contents: Contents, lane: Lane, fix?: Fix): Contents {
    const event: JobEvent = {
      id: newId(),
      type: "located",
      ...stamper.stamp(),
      ...(fix && { fix }),
    };
    if (!changesWait(jobOf(lane), event)) return contents;
    const located = append(lane, event);
    const job = jobOf(located);
    const next = withLane(contents, located);
    if (!earnsCredit(job)) return next;
    const { cars = 0, paise = 0 } = contents.meta.confirmed ?? {};
    return withMeta(next, { confirmed: { cars: cars + 1, paise: paise + job.payoutAmountPaise } });
  }

  const allLocated = (contents: Contents, lanes: Lane[], fix?: Fix) =>
    lanes.reduce((next, lane) => withLocated(next, lane, fix), contents);

  const overdueEnded = (contents: Contents) =>
    allLocated(contents, awaiting(contents).filter(isOverdue));

  return {
    overdueEnded,

    /** For when tracking is broken: nothing seen before it can prove a place any more. */
    forgotten(contents: Contents): Contents {
      const ended = allLocated(contents, awaiting(contents));
      return ended.meta.trail.lastFix ? withMeta(ended, { trail: {} }) : ended;
    },

    withFix(before: Contents, fix: Fix): Contents {
      const contents = overdueEnded(before);
      const pins = lanesOf(contents)
        .map(jobOf)
        .filter((job) => isUnfinished(job) || awaitsGps(job))
        .flatMap((job) => pinOf(job) ?? []);
      const trail = followFix(contents.meta.trail, fix, pins);
      const next = trail === contents.meta.trail ? contents : withMeta(contents, { trail });
      return trail.lastFix === fix || fix.mocked ? allLocated(next, awaiting(next), fix) : next;
    },
  };
}
