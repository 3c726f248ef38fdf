import type { Migration } from "../migration";

export const packages: Migration = () => [];
