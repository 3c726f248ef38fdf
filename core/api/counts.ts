/** What waits for staff, as the badges show it. */
export interface Counts {
  applicants: number;
  flags: number;
  staffNotices: number;
}

export interface CountCalls {
  "GET /staff/counts": { reply: Counts };
}
