import { dateOf, type LocalDate, MINUTE_MS } from "core/time";
import { useEffect, useState } from "react";
import { serverNow, useSession } from "state/session";

function useClock<Value>(read: (ms: number) => Value, everyMs: number): Value {
  const [value, setValue] = useState(() => read(serverNow()));
  useEffect(() => {
    const tick = () => setValue(read(serverNow()));
    const timer = setInterval(tick, everyMs);
    // A sign-in's first reply corrects a device whose own date is wrong.
    const leave = useSession.subscribe(tick);
    return () => {
      clearInterval(timer);
      leave();
    };
  }, [read, everyMs]);
  return value;
}

/** The server's time, read again at each interval. */
export const useNow = (everyMs: number): number => useClock(Number, everyMs);

/** The date in the platform's zone, which changes at its midnight. */
export const useToday = (): LocalDate => useClock(dateOf, MINUTE_MS / 12);

const minuteOf = (ms: number) => ms - (ms % MINUTE_MS);

/** The start of the current minute, which every screen agrees on. */
export const useMinute = (): number => useClock(minuteOf, MINUTE_MS / 12);
