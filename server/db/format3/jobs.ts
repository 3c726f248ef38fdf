import type { Migration } from "../migration";

export const jobs: Migration = () => [
  // So that counting those that wait reads no others.
  `create index notices_by_handling on staff_notices ("handledAt")`,
];
