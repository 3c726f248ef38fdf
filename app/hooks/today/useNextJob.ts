import { nextJob } from "core/route/plan";
import { useDay } from "./useDay";

export const useNextJob = () => nextJob(useDay());
