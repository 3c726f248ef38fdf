import { api } from "core/api/request";
import { dateOf, type LocalDate, MINUTE_MS } from "core/time";
import { absorbJob } from "./absorb";
import { cleanedUp, withOnlyWork, workKeptUntil } from "./cleanUp";
import { withMeta } from "./contents";
import { openDuty } from "./duty";
import { nextDutyErrand } from "./dutyErrands";
import { createJobSender } from "./jobSender";
import { withKept } from "./kept";
import { createListeners } from "./listeners";
import { createLocator } from "./locator";
import { nextReadErrand, withRead } from "./messageReads";
import { createPermit } from "./permit";
import { createRecorder } from "./recorder";
import { createRefresher } from "./refresher";
import { inGeneration } from "./restore";
import { createSerialSender } from "./serialSender";
import { createStamper } from "./stamps";
import { createStateBuilder } from "./state";
import { openStore } from "./store";
import type { Outbox, OutboxPorts, OutboxState } from "./types";
import { createJobCache } from "./view";

export { NewerFormatError } from "./format";
export { InvalidStepError } from "./recorder";

export async function openOutbox(ports: OutboxPorts): Promise<Outbox> {
  const { database, link, clock } = ports;
  const { subscribe, notify } = createListeners();
  const store = await openStore(database, link);
  const stamper = createStamper(clock, link, store);
  const permit = createPermit(link, onChange, onRefused);
  const jobOf = createJobCache();
  const duty = await openDuty({ ...ports, store, stamper, jobOf });
  const parts = { ...ports, store, stamper, permit, duty, jobOf, onChange };
  const locator = createLocator(parts);
  const jobSender = createJobSender(parts);
  const senders = [
    jobSender,
    createSerialSender(parts, (contents) => nextDutyErrand(contents, duty, stamper)),
    createSerialSender(parts, nextReadErrand),
  ];
  const refresher = createRefresher(parts);
  const buildState = createStateBuilder(jobOf);
  let state: OutboxState;
  let closed = false;
  let cleanedOn: LocalDate | null = null;
  let cancelWake = () => {};

  /** Sends whatever can go and brings the state up to date. Anything that happens ends here. */
  function onChange() {
    if (closed) return;
    senders.forEach((sender) => sender.send());
    const periods = duty.periods(store.contents());
    const nowMs = stamper.now();
    // At least once a minute, since timers stand still while the phone sleeps.
    const endsInMs = periods.map(({ to }) => to - nowMs).filter((ms) => ms > 0);
    cancelWake();
    if (endsInMs.length) cancelWake = clock.after(Math.min(MINUTE_MS, ...endsInMs), onChange);
    const before = state;
    state = buildState({
      contents: store.contents(),
      periods,
      nowMs,
      mayTrack: permit.isOpen(),
      refreshFailed: refresher.hasFailed(),
      sending: jobSender.sending,
    });
    if (state.awaitingGps > 0 || (state.lastFix && endsInMs.length === 0)) locator.expire();
    if (state !== before) notify();
  }

  /** Whoever is suspended or signed out goes on duty again only by a tap. */
  function onRefused() {
    void duty.setDuty(false);
    void locator.forget();
  }

  async function onLinkChange() {
    onChange();
    const generation = link.generation();
    if (generation) {
      await store.update((contents) => inGeneration(contents, generation, duty.isOnByServer()));
    }
    refresher.readIfUnread();
  }

  /** Only after hearing from the server, which may have been restored and need it all again. */
  async function cleanUp() {
    const today = link.lastReply() && dateOf(stamper.lastReplyMs());
    // Once a day, so that an old job which the partner has just opened stays on the screen.
    if (!today || today === cleanedOn) return;
    cleanedOn = today;
    await store.update((contents) => cleanedUp(contents, today));
  }

  store.subscribe(onChange);
  const leaveLink = link.subscribe(() => void onLinkChange().then(cleanUp));
  await onLinkChange();

  const isEmpty = () => state.unsent.jobs === 0 && !state.unsentOther;

  return {
    getState: () => state,
    subscribe,
    now: stamper.now,
    stamp: () => stamper.stamp(),
    ...createRecorder({ ...parts, locator }),
    photoBytes: store.photoBytes,
    retry: jobSender.retry,
    setDuty: duty.setDuty,
    locationLost: locator.forget,
    dismissTimedOut: duty.dismissTimedOut,
    dismissConfirmed: () => store.update((contents) => withMeta(contents, { confirmed: null })),
    markRead: (id) => store.update((contents) => withRead(contents, id)),
    absorb: (job) => store.update((contents) => absorbJob(contents, job)),

    keep(key, value, phoneMs) {
      const readMs = phoneMs && phoneMs + stamper.offsetMs();
      return store.update((contents) => withKept(contents, stamper, key, value, readMs));
    },

    async refresh() {
      const worked = await refresher.refresh();
      if (worked) await cleanUp();
      return worked;
    },

    // While another app is in front, this is the only thing that runs. It does the timers' work.
    async offerFix(fix) {
      const { lastPingAt } = state;
      await locator.offerFix(fix);
      if (state.lastPingAt !== lastPingAt && !link.isOnline()) link.probe();
      onChange();
    },

    async absorbPartner(partner) {
      await store.update((contents) => duty.adopt(contents, partner));
      if (partner.status === "approved") permit.readmit();
      onChange();
    },

    setAllowed(allowed) {
      if (closed) return;
      const wasOpen = permit.isOpen();
      permit.setAllowed(allowed);
      if (!wasOpen) refresher.readIfUnread();
    },

    async drain() {
      if (!isEmpty() && permit.isOpen() && !link.isOnline()) await link.call(api("GET /health"));
      for (;;) {
        await store.idle();
        onChange();
        const requests = senders.flatMap((sender) => sender.inFlight());
        if (requests.length === 0) return isEmpty();
        await Promise.all(requests);
      }
    },

    keepOnlyWork() {
      void store.update(withOnlyWork);
      return workKeptUntil(store.contents(), dateOf(stamper.now()));
    },

    close() {
      closed = true;
      permit.close();
      cancelWake();
      leaveLink();
      senders.forEach((sender) => sender.close());
      return store.close();
    },
  };
}
