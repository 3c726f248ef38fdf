import { useMinute } from "hooks/useNow";
import { useJobs } from "hooks/useOutbox";
import { recentPlace, usePosition } from "state/position";
import { useShallow } from "zustand/react/shallow";

/** All that the day's order depends on. Every screen takes it from here, so they all agree. */
export function useDay() {
  const views = useJobs();
  const nowMs = useMinute();
  const from = usePosition(useShallow(recentPlace));
  return { views, jobs: views.map(({ job }) => job), nowMs, from };
}
