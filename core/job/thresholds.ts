import { MINUTE_MS, SECOND_MS } from "../time";

export const MIN_PHOTOS = 2;
export const MAX_PHOTOS = 12;
export const PHOTO_LONG_EDGE_PX = 1280;
export const PHOTO_JPEG_QUALITY = 60;

export const ON_SITE_M = 200;
export const ARRIVAL_ACCURACY_M = 100;
export const FIX_MAX_AGE_MS = 120 * SECOND_MS;
export const FIX_WAIT_MS = 8 * SECOND_MS;

export const MIN_JOB_MS = 10 * MINUTE_MS;
/** A clock that moves less than this while an event waits is put down to slow delivery. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

/** So many cancellations within so many days raise a notice to staff. */
export const CANCELLATION_NOTICE = { count: 3, days: 7 } as const;
/** How long a finished or ended job stays in the partner's list. */
export const RECENT_JOB_DAYS = 7;
