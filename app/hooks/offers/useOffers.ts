import { queryClient } from "api/queryClient";
import type { Offer } from "core/api/offer";
import { api } from "core/api/request";
import { isUnfinished } from "core/job/progress";
import { SECOND_MS } from "core/time";
import { vibrate } from "device/haptics";
import { showToast } from "device/toast";
import { useJobs, useOutbox } from "hooks/useOutbox";
import { usePages } from "hooks/usePages";
import { i18n } from "i18n";
import { useEffect, useRef, useState } from "react";
import { saveOrWarn } from "state/record";
import { outbox, signedIn } from "state/session";
import { buttonGuard } from "state/tapGuard";

const REFRESH_MS = 30 * SECOND_MS;

const OFFERS = { queryKey: ["GET /offers"] };

const refreshOffers = () => queryClient.invalidateQueries(OFFERS);

/** Resolves to what the partner is told, and whether the offer is gone. It is never sent later. */
async function claim({ id }: Offer): Promise<{ news: string; gone: boolean }> {
  const accept = () => signedIn().link.call(api("POST /bookings/{id}/accept", { params: { id } }));
  const won = () => {
    vibrate("success");
    return { news: i18n.t("offers.accepted"), gone: true };
  };
  let result = await accept();
  // The winner's repeat succeeds, so asking again is how to learn who won after a timeout.
  if (result.kind === "failed") result = await accept();
  if (result.kind === "ok") {
    const job = result.body;
    await saveOrWarn(() => outbox().absorb(job));
    return won();
  }
  if (result.kind === "offline" || result.kind === "failed") {
    await outbox().refresh();
    const { jobs } = outbox().getState();
    if (jobs.some(({ job }) => job.id === id && isUnfinished(job))) return won();
    return { news: i18n.t("offers.unconfirmed"), gone: false };
  }
  vibrate("warning");
  const gone = ["already_taken", "not_offered", "not_found"].includes(result.error?.code ?? "");
  return { news: result.error?.message ?? i18n.t("error.noAnswer"), gone };
}

export function useOffers() {
  const pages = usePages("GET /offers", { everyMs: REFRESH_MS });
  const jobs = useJobs();
  const [accepting, setAccepting] = useState<string | null>(null);
  // Hidden at once, and only until the server's list has caught up.
  const [gone, setGone] = useState<string[]>([]);
  const pingedOnDuty = useOutbox(
    ({ dutyStartAt, lastSentPingAt }) => (lastSentPingAt ?? "") >= (dutyStartAt ?? ""),
  );

  // Offers depend on the duty's first ping, so they are read again the moment that it lands.
  const waiting = useRef(false);
  useEffect(() => {
    // A read that left before the ping is of no use.
    if (pingedOnDuty && waiting.current) void queryClient.cancelQueries(OFFERS).then(refreshOffers);
    waiting.current = !pingedOnDuty;
  }, [pingedOnDuty]);

  async function accept(offer: Offer) {
    setAccepting(offer.id);
    const outcome = await claim(offer).finally(() => setAccepting(null));
    showToast(outcome.news);
    // The next offer is about to slide under the thumb.
    buttonGuard.pause();
    if (outcome.gone) setGone((ids) => [...ids, offer.id]);
    await refreshOffers();
    setGone((ids) => ids.filter((id) => id !== offer.id));
  }

  const items = pages.items?.filter(({ id }) => !gone.includes(id));
  return {
    pages: { ...pages, items },
    locating: !pingedOnDuty || pages.read.data?.pages[0]?.located === false,
    held: jobs.map(({ job }) => job).filter(isUnfinished),
    accepting,
    accept,
  };
}
