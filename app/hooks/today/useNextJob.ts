import { nextJob } from "core/route/plan";
import { useDay } from "./useDay";

export function useNextJob() {
  const day = useDay();
  return nextJob(day);
}
