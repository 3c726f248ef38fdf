import type { Job } from "core/api/job";
import { unticked } from "core/job/progress";
import { MIN_PHOTOS } from "core/job/thresholds";
import { currentPhase, photosMissing } from "core/job/transitions";
import { starterText } from "core/starterPackages";
import { announce } from "device/announce";
import { vibrate } from "device/haptics";
import { currentLanguage, i18n } from "i18n";
import { useState } from "react";
import { takePlaceStep } from "state/placeStep";
import { currentJob } from "state/record";
import { shotsSaved } from "state/shots";
import { takeStartStep } from "state/startStep";
import { useOpenJob } from "./useOpenJob";

/** Most steps are stored sooner, and a spinner would only delay them. The tap guard lasts longer. */
const QUICK_MS = 250;

/** Exactly what stands between this job and its Start or Complete. */
function missingFrom(job: Job): string[] {
  const phase = currentPhase(job);
  if (!phase) return [];
  const count = photosMissing(job, phase);
  const items = phase === "after" ? unticked(job) : [];
  const names = items.map((item) => starterText(item, currentLanguage())).join(", ");
  return [
    ...(count ? [i18n.t(`missing.${phase}`, { count, needed: MIN_PHOTOS })] : []),
    ...(items.length ? [i18n.t("missing.ticks", { names })] : []),
  ];
}

const nextType = ({ status }: Job): "arrive" | "start" | "complete" =>
  status === "accepted" ? "arrive" : status === "arrived" ? "start" : "complete";

/** Mark arrived, Start or Complete, whichever comes next. `atCamera` is where photo warnings show. */
export function useNextStep(job: Job, atCamera = false) {
  const openJob = useOpenJob();
  const type = nextType(job);
  const [busy, setBusy] = useState(false);
  // Kept by status, so that what was missing for Start is not held against Complete.
  const [blockedAt, setBlockedAt] = useState<Job["status"] | null>(null);
  const latest = () => currentJob(job.assignmentId) ?? job;

  async function attempt() {
    // A photo that is still being saved counts. If it brings a warning, that is seen first.
    const doubtful = await shotsSaved(job.assignmentId);
    if (atCamera && doubtful.length > 0) return false;
    const now = latest();
    if (now.status !== job.status) return false;
    if (missingFrom(now).length > 0) {
      vibrate("warning");
      setBlockedAt(now.status);
      return false;
    }
    const done = await (type === "start" ? takeStartStep(now, openJob) : takePlaceStep(now, type));
    if (done) announce(i18n.t(`status.${latest().status}`));
    return done;
  }

  return {
    type,
    busy,
    /** Empty until a tap has been blocked. It then shrinks as the partner catches up. */
    missing: blockedAt === job.status ? missingFrom(job) : [],
    /** Resolves to whether the job moved on. */
    take(): Promise<boolean> {
      const spinner = setTimeout(() => setBusy(true), QUICK_MS);
      return attempt().finally(() => {
        clearTimeout(spinner);
        setBusy(false);
      });
    },
  };
}

export type NextStep = ReturnType<typeof useNextStep>;
