import type { Instant } from "core/time";
import type { Json } from "./values";

export interface PackageTables {
  packages: { id: string; name: string; checklist: Json; createdAt: Instant };
}
