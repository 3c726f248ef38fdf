import { type JobProgress, withNewFields } from "core/job/progress";
import type { Json } from "../db/tables/values";

/** Every read of the `progress` column comes here, since an older row lacks the newer fields. */
export const readProgress = (stored: Json): JobProgress =>
  withNewFields(JSON.parse(stored) as JobProgress);
