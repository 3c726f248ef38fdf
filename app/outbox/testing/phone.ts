import { randomUUID } from "node:crypto";
import { MINUTE_MS, toInstant } from "core/time";
import { openOutbox } from "../index";
import { createLink } from "../link";
import { createDisk } from "./disk";
import { createNetwork } from "./network";

/** In place of the app's poll, as if it always said that some job had changed. */
function keepRefreshing({ outbox, link, pollMs }, clock) {
  const refresh = () => link.isOnline() && void outbox.refresh();
  link.subscribe(refresh);
  (function poll() {
    refresh();
    clock.after(pollMs, poll);
  })();
}

/** A phone that runs the real link and outbox, with a file and a duty flag for each account. */
export function createPhone(timeline, serve, newId = randomUUID) {
  const network = createNetwork(timeline, serve);
  const flags = new Map();
  let life = null;

  const phone = {
    network,
    disks: new Map(),
    /** How far its clock is ahead. */
    skewMs: 0,
    /** As on Android while another app is in front. */
    timersStopped: false,
    pollMs: MINUTE_MS,
    account: null,
    outbox: null,
    link: null,
    shutOuts: [],
    now: () => timeline.now() + phone.skewMs,
    state: () => phone.outbox.getState(),
    view: ({ assignmentId }) =>
      phone.state().jobs.find(({ job }) => job.assignmentId === assignmentId),
    fixAt: ({ lat, lng }) => ({ lat, lng, accuracyM: 10, at: toInstant(phone.now()) }),

    diskOf({ id }) {
      if (!phone.disks.has(id)) phone.disks.set(id, createDisk());
      return phone.disks.get(id);
    },

    /** Starts the app, signed in as `{id, token}`. */
    async open(account = phone.account, { allowed = true, polls = true } = {}) {
      phone.kill();
      const own = (life = {});
      const whileAlive = (run) => (value) => void (life === own && run(value));
      const clock = {
        now: phone.now,
        after: (ms, run) => timeline.after(ms, () => phone.timersStopped || whileAlive(run)()),
      };
      const carry = network.transportFor(account.token);
      const transport = (call) =>
        new Promise((resolve) => life === own && carry(call).then(whileAlive(resolve)));
      const onShutOut = (status, { code }) => phone.shutOuts.push({ status, code });
      const dutyFlag = {
        read: async () => flags.get(account.id) ?? null,
        write: async (value) => whileAlive(() => flags.set(account.id, value))(),
      };
      phone.account = account;
      phone.link = createLink({ transport, clock, onShutOut, serverId: account.serverId });
      const database = phone.diskOf(account).connect();
      phone.outbox = await openOutbox({ database, link: phone.link, clock, newId, dutyFlag });
      phone.outbox.setAllowed(allowed);
      if (polls) keepRefreshing(phone, clock);
      return phone.outbox;
    },

    kill() {
      life = null;
      phone.outbox = null;
      if (phone.account) phone.diskOf(phone.account).cut();
    },
  };
  return phone;
}
