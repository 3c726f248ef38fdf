import type { Instant } from "core/time";
import type { Generated, Selectable } from "kysely";
import type { Json, YesOrNo } from "./values";

export interface PackageTables {
  packages: {
    id: string;
    name: string;
    checklist: Json;
    minutes: Generated<number>;
    retired: Generated<YesOrNo>;
    createdAt: Instant;
  };
}

export type PackageRow = Selectable<PackageTables["packages"]>;
