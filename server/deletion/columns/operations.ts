import type { OperationTables } from "../../db/tables/operations";
import { type Classed, PLAIN } from "./classes";

export const operations: Classed<OperationTables> = {
  format: { version: PLAIN },
};
