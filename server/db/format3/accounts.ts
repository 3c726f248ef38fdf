import type { Migration } from "../migration";

export const accounts: Migration = () => [];
