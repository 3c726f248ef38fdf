import { api } from "core/api/request";
import { covers, jobWindow } from "core/duty";
import { toInstant } from "core/time";
import {
  type Contents,
  type DutyChange,
  type DutyItem,
  isDutyChange,
  type Memo,
  type Ping,
  withMemo,
} from "./contents";
import type { Duty } from "./duty";
import type { Gate } from "./gate";
import { createRests, LONGEST_DELAY_MS, RETRY_DELAYS_MS } from "./rests";
import { serverMsOf, type Stamper } from "./stamps";
import type { Store } from "./store";
import type { Clock, Result } from "./types";

/** About 20 KB, which goes within a call's deadline even beside a photo on a very slow link. */
const PINGS_PER_REQUEST = 100;
const LANE = "duty";

/** The server would drop a job's ping until it has the step that began the job's tracking. */
function awaitsItsJob({ lanes }: Contents, ping: Ping): boolean {
  return [...lanes.values()].some(
    ({ snapshot, waiting, stuck }) =>
      snapshot.id === ping.bookingId &&
      !stuck &&
      waiting.some(({ type }) => type === "arrive" || type === "start") &&
      !covers(jobWindow(snapshot), serverMsOf(ping)),
  );
}

const sendablePings = (contents: Contents): Ping[] =>
  contents.dutyLane
    .filter((item): item is Ping => !isDutyChange(item) && !awaitsItsJob(contents, item))
    .slice(0, PINGS_PER_REQUEST);

interface SenderParts {
  store: Store;
  gate: Gate;
  duty: Duty;
  stamper: Stamper;
  clock: Clock;
}

/** Duty changes go first, in order, since the server judges each ping by the duty that it knows. */
export function createDutySender({ store, gate, duty, stamper, clock }: SenderParts) {
  const rests = createRests(clock, send);
  let inFlight: Promise<void> | null = null;
  let failedTries = 0;

  const without = (contents: Contents, items: DutyItem[], memo: Partial<Memo>) => {
    const dutyLane = contents.dutyLane.filter((item) => !items.includes(item));
    return withMemo({ ...contents, dutyLane }, memo);
  };

  /** Nothing here has a Retry button: a failure is tried for ever, and a refusal is dropped. */
  function isOver({ kind }: Result<unknown>): boolean {
    if (kind === "failed" || kind === "busy") {
      rests.begin(LANE, RETRY_DELAYS_MS[failedTries++] ?? LONGEST_DELAY_MS);
      return false;
    }
    failedTries = 0;
    return kind === "ok" || kind === "refused";
  }

  async function sendChange(change: DutyChange) {
    const { onDuty, at, clockOffsetMs } = change;
    const body = { onDuty, at, clockOffsetMs };
    const result = await gate.call(api("POST /duty", { body }));
    if (!isOver(result)) return;
    const dutyConfirmedMs = stamper.lastReplyMs();
    await store.remember(async (contents) => {
      if (result.kind === "ok") await duty.adopt(result.body);
      return without(contents, [change], { dutyConfirmedMs });
    });
  }

  async function sendPings(pings: Ping[]) {
    const result = await gate.call(api("POST /pings", { body: { pings } }));
    if (!isOver(result)) return;
    await store.remember((contents) => {
      // A ping that waited for its job goes after newer ones.
      const sentMs = [
        Date.parse(contents.memo.lastSentPingAt ?? "") || 0,
        ...pings.map(serverMsOf),
      ];
      const lastSentPingAt = toInstant(Math.min(Math.max(...sentMs), stamper.now()));
      return without(contents, pings, result.kind === "ok" ? { lastSentPingAt } : {});
    });
  }

  function send() {
    if (inFlight || !gate.canSend() || rests.isPaused(LANE)) return;
    const contents = store.contents();
    const change = contents.dutyLane.find(isDutyChange);
    const pings = change ? [] : sendablePings(contents);
    if (!change && pings.length === 0) return;
    inFlight = (change ? sendChange(change) : sendPings(pings)).finally(() => {
      inFlight = null;
      send();
    });
  }

  return {
    send,
    async flush() {
      rests.end(LANE);
      send();
      while (inFlight) await inFlight;
    },
    close: rests.close,
  };
}
