import { SECOND_MS } from "core/time";
import { useEffect } from "react";
import { refreshAccount } from "state/account";

const CHECK_MS = 30 * SECOND_MS;

/** Lets a waiting or blocked partner in as soon as staff decide, without a restart. */
export function useDecisionWatch(): void {
  useEffect(() => {
    const timer = setInterval(() => void refreshAccount(), CHECK_MS);
    return () => clearInterval(timer);
  }, []);
}
