import { HOUR_MS, MINUTE_MS, SECOND_MS } from "../time";

export const MIN_PHOTOS = 2;
export const MAX_PHOTOS = 12;
export const PHOTO_LONG_EDGE_PX = 1280;
export const PHOTO_JPEG_QUALITY = 60;

export const ON_SITE_M = 200;
export const ARRIVAL_ACCURACY_M = 100;
export const FIX_MAX_AGE_MS = 120 * SECOND_MS;
/** A fix this new shows where the partner stands. An older one may be from down the road. */
export const AT_THE_TAP_MS = 15 * SECOND_MS;
export const FIX_WAIT_MS = 8 * SECOND_MS;

/** The longest stretch between two good fixes that still proves the place. */
export const GPS_GAP_MAX_MS = 5 * HOUR_MS;
/** A job that awaits GPS is flagged once the server has received nothing for it for this long. */
export const GPS_SILENCE_MAX_MS = 24 * HOUR_MS;
/** Two far fixes closer together than this may be the same wrong Wi-Fi position. */
export const SECOND_FAR_FIX_M = 50;

export const MIN_JOB_MS = 10 * MINUTE_MS;
/** A job shorter than this is never cleared together with the rest of its visit. */
export const VERY_SHORT_JOB_MS = 5 * MINUTE_MS;
/** A clock that moves less than this while an event waits is put down to slow delivery. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

/** So many cancellations within so many days raise a notice to staff. */
export const CANCELLATION_NOTICE = { count: 3, days: 7 } as const;
/** How long a job stays in the partner's list after it closed, or after its pay was decided. */
export const RECENT_JOB_DAYS = 7;
/** How long after a credit staff can still deduct from it. */
export const DEDUCTION_DAYS = 7;
/** Whole days after the one on which a job finished, in which a restored server can get it back. */
export const SENT_WORK_DAYS = 3;
