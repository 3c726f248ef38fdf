import type { Migration } from "../migration";

export const messages: Migration = () => [];
