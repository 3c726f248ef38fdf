import type { Migration } from "../migration";

export const duty: Migration = () => [];
