import type { Job } from "core/api/job";
import { i18n } from "i18n";
import { outbox } from "./session";

/**
 * For a write that drops the jobs not yet begun. The server would take a job whose steps still wait
 * on this phone for one of those, and its pay would then wait for staff.
 */
export async function sendFirst(isTouched: (job: Job) => boolean): Promise<void> {
  const hasUnsent = () =>
    outbox()
      .getState()
      .jobs.some(({ job, waiting }) => waiting.length > 0 && isTouched(job));
  if (hasUnsent()) await outbox().drain();
  if (hasUnsent()) throw new Error(i18n.t("regularCars.sendFirst"));
}
