import { MINUTE_MS } from "core/time";
import { absorbJob } from "./absorb";
import { openDuty } from "./duty";
import { createDutySender } from "./dutySender";
import { createGate } from "./gate";
import { createJobSender } from "./jobSender";
import { createListeners } from "./listeners";
import { createRecorder } from "./recorder";
import { createRefresher } from "./refresher";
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
  const gate = createGate(link, onChange);
  const jobOf = createJobCache();
  const parts = { ...ports, store, stamper, gate, jobOf, onChange };
  const duty = await openDuty(parts);
  const jobSender = createJobSender(parts);
  const dutySender = createDutySender({ ...parts, duty });
  const refresher = createRefresher(parts);
  const buildState = createStateBuilder(jobOf);
  let state: OutboxState;
  let closed = false;
  let cancelWake = () => {};

  /** Sends whatever can go and brings the state up to date. Anything that happens ends here. */
  function onChange() {
    if (closed) return;
    jobSender.send();
    dutySender.send();
    const watches = duty.watches();
    const nowMs = stamper.now();
    // At least once a minute, since timers stand still while the phone sleeps.
    const endsInMs = watches.map(({ to }) => to - nowMs).filter((ms) => ms > 0);
    cancelWake();
    if (endsInMs.length) cancelWake = clock.after(Math.min(MINUTE_MS, ...endsInMs), onChange);
    const before = state;
    state = buildState({
      contents: store.contents(),
      watches,
      nowMs,
      mayTrack: gate.isOpen(),
      refreshFailed: refresher.hasFailed(),
      sending: jobSender.sending,
    });
    if (state !== before) notify();
  }

  store.subscribe(onChange);
  const leaveLink = link.subscribe(() => {
    if (link.isOnline()) void refresher.refresh();
    onChange();
  });
  onChange();

  return {
    getState: () => state,
    subscribe,
    now: stamper.now,
    ...createRecorder(parts),
    photoBytes: store.photoBytes,
    retry: jobSender.retry,
    setDuty: duty.setDuty,
    dismissTimedOut: duty.dismissTimedOut,
    refresh: refresher.refresh,
    flushDuty: dutySender.flush,
    absorb: (job) => store.remember((contents) => absorbJob(contents, job)),

    // While another app is in front, this is the only thing that runs. It does the timers' work.
    async offerFix(fix) {
      const isPing = await duty.offerFix(fix);
      if (isPing && !link.isOnline()) link.probe();
      refresher.refreshIfDue();
      onChange();
    },

    async absorbPartner(partner, askedMs) {
      await duty.absorbPartner(partner, askedMs);
      if (partner.status === "approved") gate.readmit();
      onChange();
    },

    setAllowed(allowed) {
      if (closed) return;
      const wasOpen = gate.isOpen();
      gate.setAllowed(allowed);
      if (allowed && !wasOpen) void refresher.refresh();
    },

    close() {
      closed = true;
      gate.setAllowed(false);
      [cancelWake, leaveLink, jobSender.close, dutySender.close, refresher.close].forEach((stop) =>
        stop(),
      );
      return store.close();
    },
  };
}
