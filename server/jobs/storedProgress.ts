import type { JobProgress } from "core/job/progress";

export const readProgress = (stored: string) => JSON.parse(stored) as JobProgress;
