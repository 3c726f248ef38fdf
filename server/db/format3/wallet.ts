import type { Migration } from "../migration";

export const wallet: Migration = () => [];
