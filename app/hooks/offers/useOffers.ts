import { queryClient } from "api/queryClient";
import type { Offer } from "core/api/offer";
import { isUnfinished } from "core/job/progress";
import { type Run, runsOf } from "core/runs";
import { SECOND_MS } from "core/time";
import { showToast } from "device/toast";
import { useNow } from "hooks/useNow";
import { useJobs, useOutbox } from "hooks/useOutbox";
import { usePages } from "hooks/usePages";
import { useEffect, useRef, useState } from "react";
import { acceptOffers } from "state/accept";
import { useMovedFrom } from "./useMovedFrom";

const REFRESH_MS = 30 * SECOND_MS;
const OFFERS = { queryKey: ["GET /offers"] };
/** A page of offers may come to a single card. */
const SCREENFUL = 4;

const refreshOffers = () => queryClient.invalidateQueries(OFFERS);

/** Offers depend on the duty's first ping, so they are read again the moment that it lands. */
function usePingedOnDuty(): boolean {
  const pinged = useOutbox(
    ({ dutyStartAt, lastSentPingAt }) => (lastSentPingAt ?? "") >= (dutyStartAt ?? ""),
  );
  const waiting = useRef(false);
  useEffect(() => {
    // A read that left before the ping is of no use.
    if (pinged && waiting.current) void queryClient.cancelQueries(OFFERS).then(refreshOffers);
    waiting.current = !pinged;
  }, [pinged]);
  return pinged;
}

export function useOffers() {
  const { read, items } = usePages("GET /offers", { everyMs: REFRESH_MS });
  const accepted = useJobs()
    .map(({ job }) => job)
    .filter(isUnfinished);
  const now = useNow(REFRESH_MS);
  const [accepting, setAccepting] = useState<string | null>(null);
  // Hidden at once, and only until the server's list has caught up.
  const [gone, setGone] = useState<string[]>([]);

  const { hasNextPage, isFetching, isError, fetchNextPage } = read;
  // The last place may have more cars on the next page, so its run is not whole yet.
  const cutPlace = hasNextPage ? items?.at(-1)?.placeKey : undefined;
  const isShown = ({ id, placeKey }: Offer) =>
    placeKey !== cutPlace && !gone.includes(id) && !accepted.some((job) => job.id === id);
  const runs = runsOf(items?.filter(isShown) ?? [], accepted, now);
  const short = hasNextPage && runs.length < SCREENFUL;
  useEffect(() => {
    if (short && !isFetching && !isError) void fetchNextPage();
  }, [short, isFetching, isError, fetchNextPage]);

  const movedFrom = useMovedFrom(
    runs.map((run) => `${run.key} ${run.offers.length} ${run.payPaise} ${run.slotStart}`),
  );

  async function accept(run: Run, offers: Offer[]) {
    setAccepting(run.key);
    const outcome = await acceptOffers(offers).finally(() => setAccepting(null));
    showToast(outcome.news);
    setGone((ids) => [...ids, ...outcome.gone]);
    await refreshOffers();
    setGone((ids) => ids.filter((id) => !outcome.gone.includes(id)));
  }

  return {
    pages: { read, items: items && !(short && runs.length === 0) ? runs : undefined },
    locating: !usePingedOnDuty() || read.data?.pages[0]?.located === false,
    accepted,
    accepting,
    /** A tap now would be meant for the card that was there before. */
    hasJustMoved: (run: Run) => runs.indexOf(run) >= movedFrom,
    accept,
  };
}
