import type { Job } from "core/api/job";
import { starterText } from "core/starterPackages";
import { useLanguage } from "hooks/useLanguage";
import { useOutbox } from "hooks/useOutbox";
import { roundKey, usualPackage } from "utils/schedule";

/** The job's package, if most of its round has another. */
export function useUnusualPackage(job: Job | undefined): string | null {
  const language = useLanguage();
  const usual = useOutbox(
    ({ jobs }) => job && usualPackage(jobs.filter((view) => roundKey(view.job) === roundKey(job))),
  );
  return job && job.packageName !== usual ? starterText(job.packageName, language) : null;
}
