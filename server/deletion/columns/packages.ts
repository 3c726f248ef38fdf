import type { PackageTables } from "../../db/tables/packages";
import { type Classed, each, PLAIN } from "./classes";

export const packages: Classed<PackageTables> = {
  packages: each(PLAIN, "id", "name", "checklist", "minutes", "retired", "createdAt"),
};
