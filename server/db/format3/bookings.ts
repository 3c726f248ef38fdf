import type { Migration } from "../migration";

export const bookings: Migration = () => [];
