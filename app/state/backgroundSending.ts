import { setBackgroundSending } from "device/backgroundSending";
import { reportCrash } from "device/crashReports";
import pLimit from "p-limit";
import { followOutbox, isWorking, useSession } from "./session";

const inTurn = pLimit(1);

/** Pings alone do not count on duty, since the next fix sends them. */
function hasUnsent(): boolean {
  const { account } = useSession.getState();
  if (!isWorking(account)) return false;
  const { unsent, unsentOther, tracking } = account.outbox.getState();
  return unsent.jobs > 0 || (Boolean(unsentOther) && !tracking);
}

/** Asks the system to wake the app while anything is unsent, and to stop once nothing is. */
export const syncBackgroundSending = (): Promise<void> =>
  inTurn(async () => {
    // An account that cannot be opened just now may well have work.
    if (!useSession.getState().obstacle) await setBackgroundSending(hasUnsent());
  }).catch(reportCrash);

/** The task ends itself when it finds nothing to send. */
export function followUnsentWork(): void {
  let isAsked = false;
  followOutbox(() => {
    if (hasUnsent() && !isAsked) void syncBackgroundSending();
    isAsked = hasUnsent();
  });
}
