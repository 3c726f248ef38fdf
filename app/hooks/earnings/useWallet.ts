import type { Wallet } from "core/api/wallet";
import { useJobs, useOutbox } from "hooks/useOutbox";
import { useMemo } from "react";
import { keptIn } from "state/kept";
import { usePartner } from "state/session";
import { withLaterCredits } from "utils/earnings";

/** The wallet as last read, with the jobs that have been credited since on top. */
export function useWallet(): Wallet | undefined {
  const kept = useOutbox((state) => keptIn(state, "wallet")?.value);
  const jobs = useJobs();
  const partnerId = usePartner()?.id ?? "";
  return useMemo(
    () =>
      kept &&
      withLaterCredits(
        kept,
        jobs.map(({ job }) => job),
        partnerId,
      ),
    [kept, jobs, partnerId],
  );
}
