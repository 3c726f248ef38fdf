import type { Site } from "core/api/site";
import type { PartnerAnswer, Terms } from "core/subscription/terms";
import type { Instant, LocalDate } from "core/time";
import type { Json, YesOrNo } from "./values";

export interface SiteRow extends Site {
  /** The name without its case, spaces and marks. No two sites share one. */
  searchText: string;
  createdAt: Instant;
}

export interface SubscriptionRow extends Omit<Terms, "weekdays"> {
  id: string;
  rev: number;
  searchText: string;
  weekdays: Json;
  pauses: Json;
  partnerAnswer: PartnerAnswer | null;
  stopped: YesOrNo;
  /** The whole window is each date's slot, as it is for a repeated booking. */
  keepsSlot: YesOrNo;
  /** For a repeated booking, the date whose booking has the subscription's own id. */
  repeatedFrom: LocalDate | null;
  /** Dates whose bookings a pause, stop or edit cancelled. Unlike others, they can be made again. */
  withheldDates: Json;
  /** The day on which its due bookings were last made. Blank until the first time. */
  madeOn: LocalDate;
  createdBy: string;
  createdAt: Instant;
}

export interface SubscriptionTables {
  sites: SiteRow;
  subscriptions: SubscriptionRow;
  days_off: { partnerId: string; date: LocalDate };
  /** At most one row, which is written only to take its lock. */
  subscriptions_lock: { id: number };
}
