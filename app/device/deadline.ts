import { SECOND_MS } from "core/time";
import pTimeout from "p-timeout";

/** Far more than the slowest phone needs for anything that does not wait on a person. */
const NATIVE_CALL_MS = 10 * SECOND_MS;

/**
 * A native call may never answer: Android drops the promise of a shot if the camera closes during
 * it. This rejects with a `TimeoutError` instead, so that nothing waits behind it for good.
 */
export const withDeadline = <Value>(call: Promise<Value>, ms = NATIVE_CALL_MS): Promise<Value> =>
  pTimeout(call, { milliseconds: ms });

/**
 * Giving up on a write refuses the partner's work, so storage gets the deadline twice. The first may
 * have run out only because the app was frozen.
 */
export const withStorageDeadline = <Value>(call: Promise<Value>): Promise<Value> =>
  withDeadline(call).catch(() => withDeadline(call));
