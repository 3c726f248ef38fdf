import { nextJob } from "core/route/plan";
import { useNav } from "hooks/useNav";
import { recentPlace } from "state/position";
import { currentJobs } from "state/record";
import { serverNow } from "state/session";
import { useOpenJob } from "./useOpenJob";

/** Leaves a car that has just been given up, for the next one's page or else for Today. */
export function useMoveOn() {
  const navigation = useNav();
  const openJob = useOpenJob();
  return () => {
    const next = nextJob({ jobs: currentJobs(), nowMs: serverNow(), from: recentPlace() });
    if (next) openJob(next);
    else navigation.popTo("Home", { screen: "Today" });
  };
}
