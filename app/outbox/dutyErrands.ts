import type { Partner } from "core/api/partner";
import { api } from "core/api/request";
import { covers, jobWindow } from "core/duty";
import { toInstant } from "core/time";
import {
  type Contents,
  type DutyChange,
  type DutyItem,
  isDutyChange,
  lanesOf,
  type Ping,
  withMeta,
} from "./contents";
import type { Duty } from "./duty";
import { nextRecordErrand, withRecordedChange } from "./dutyRecord";
import type { Errand } from "./serialSender";
import { serverMsOf, type Stamper } from "./stamps";

/** About 20 KB, which goes within a call's deadline even beside a photo on a very slow link. */
const PINGS_PER_REQUEST = 100;

/** The server would drop a job's ping until it has the step that began the job's tracking. */
function awaitsItsJob(contents: Contents, ping: Ping): boolean {
  return lanesOf(contents).some(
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

const without = (contents: Contents, items: DutyItem[]): Contents => ({
  ...contents,
  dutyLane: contents.dutyLane.filter((item) => !items.includes(item)),
});

function changeErrand(change: DutyChange, duty: Duty, stamper: Stamper): Errand<Partner> {
  const { id, onDuty, at, clockOffsetMs } = change;
  return {
    call: api("POST /duty", { body: { id, onDuty, at, clockOffsetMs } }),
    async done(contents, partner) {
      // A restore has put an older change ahead of it meanwhile, so it goes again after that one.
      if (contents.dutyLane.find(isDutyChange) !== change) return contents;
      if (!partner) return without(contents, [change]);
      const adopted = await duty.adopt(contents, partner, change);
      const sent = withMeta(without(adopted, [change]), { lastSentDutyChange: change });
      return partner.onDuty === onDuty ? withRecordedChange(sent, change, stamper) : sent;
    },
  };
}

const pingsErrand = (pings: Ping[], stamper: Stamper): Errand => ({
  call: api("POST /pings", { body: { pings } }),
  done(contents, reply) {
    if (!reply) return without(contents, pings);
    // A ping that waited for its job goes after newer ones.
    const sentMs = [Date.parse(contents.meta.lastSentPingAt ?? "") || 0, ...pings.map(serverMsOf)];
    const lastSentPingAt = toInstant(Math.min(Math.max(...sentMs), stamper.now()));
    return withMeta(without(contents, pings), { lastSentPingAt });
  },
});

/** Duty changes go first, in order, since the server judges each ping by the duty that it knows. */
export function nextDutyErrand(contents: Contents, duty: Duty, stamper: Stamper): Errand | null {
  const change = contents.dutyLane.find(isDutyChange);
  if (change) return changeErrand(change, duty, stamper);
  const pings = sendablePings(contents);
  return pings.length > 0 ? pingsErrand(pings, stamper) : nextRecordErrand(contents, stamper);
}
