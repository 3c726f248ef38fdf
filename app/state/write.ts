import { queryClient } from "api/queryClient";
import type { ReadName, WriteName } from "core/api/calls";
import { type AnyInput, type Delivery, type InputArgument, toRequest } from "core/api/request";
import { call } from "./session";

export interface WriteOptions extends Delivery {
  /** What else on the same screen the write changes, besides its own subject. */
  rereads?: ReadName[];
}

/** Any staff write may change these. */
const ALWAYS: ReadName[] = ["GET /staff/history", "GET /staff/counts"];

/** "/staff/bookings" for any call that begins with it. */
const subjectOf = (name: string) => /\/(staff\/)?[\w-]+/.exec(name)?.[0];

/**
 * Sends a write at once, never later, and then reads its subject again. Other screens need no
 * telling, since each reads again as it comes to the front.
 */
export async function write<Name extends WriteName>(
  name: Name,
  ...[input]: InputArgument<Name, WriteOptions>
) {
  const { rereads = [], ...given } = (input ?? {}) as AnyInput & WriteOptions;
  const isChanged = (read: ReadName) =>
    subjectOf(read) === subjectOf(name) || rereads.includes(read) || ALWAYS.includes(read);
  try {
    return await call(toRequest(name, given));
  } finally {
    // After a refusal too, since it often means that the screen was out of date.
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => isChanged(queryKey[0] as ReadName),
    });
  }
}
