import type { Offer } from "core/api/offer";
import { api } from "core/api/request";
import { isUnfinished } from "core/job/progress";
import { vibrate } from "device/haptics";
import { i18n } from "i18n";
import { describeProblem } from "utils/format";
import { outbox, signedIn } from "./session";

/** What the partner is told, and the offers that are no longer there for them. */
interface Outcome {
  news: string;
  gone: string[];
}

function tellWon(count: number, asked: number): string {
  vibrate("success");
  return count === asked
    ? i18n.t("offers.accepted", { count })
    : i18n.t("offers.acceptedSome", { count, asked });
}

/** The jobs list shows who won, when the reply to Accept cannot. */
async function findOut(bookingIds: string[]): Promise<Outcome> {
  await outbox().refresh();
  const { jobs } = outbox().getState();
  const won = bookingIds.filter((id) => jobs.some(({ job }) => job.id === id && isUnfinished(job)));
  return {
    news: won.length > 0 ? tellWon(won.length, bookingIds.length) : i18n.t("offers.unconfirmed"),
    gone: won,
  };
}

/** Accepting is never queued, since another partner may take the offer meanwhile. */
export async function acceptOffers(offers: Offer[]): Promise<Outcome> {
  const bookingIds = offers.map(({ id }) => id);
  const seen = offers.map(({ id, date, slotStart, payoutAmountPaise }) => ({
    id,
    date,
    slotStart,
    payoutAmountPaise,
  }));
  const queue = outbox();
  const accept = () =>
    signedIn().link.call(api("POST /offers/accept", { body: { bookingIds, seen } }));
  let result = await accept();
  // The winner's repeat succeeds, so asking again is how to learn who won after a timeout.
  if (result.kind === "failed") result = await accept();
  const isUnanswered = result.kind === "failed" || (result.kind === "busy" && !result.error);
  if (result.kind === "offline" || isUnanswered) return findOut(bookingIds);
  if (result.kind !== "ok") {
    vibrate("warning");
    return { news: result.error?.message ?? i18n.t("error.noAnswer"), gone: [] };
  }

  const { jobs, refused } = result.body;
  for (const job of jobs) await queue.absorb(job);
  const gone = bookingIds.filter(
    (id) => !refused.some((one) => one.id === id && one.code === "slot_overlap"),
  );
  if (jobs.length > 0) return { news: tellWon(jobs.length, bookingIds.length), gone };
  vibrate("warning");
  return { news: describeProblem(refused[0]!), gone };
}
