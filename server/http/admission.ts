import { refusal } from "../refusal";

/** The database serves this many well within a phone's deadline. */
export const CALLS_IN_LINE = 500;

/**
 * Bounds the calls that wait for the database to let them in. The rest are told to come back, since
 * they would only hold memory until they timed out. A slow sender holds no place in this line.
 */
export function admissionLine() {
  let waiting = 0;
  return async (admit: () => Promise<void>): Promise<void> => {
    if (waiting >= CALLS_IN_LINE) throw refusal(503, "server_busy");
    waiting++;
    await admit().finally(() => waiting--);
  };
}
