import type { Migration } from "../migration";

export const operations: Migration = () => [];
