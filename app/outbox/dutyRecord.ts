import { api } from "core/api/request";
import { type DutySpan, withChanges } from "core/duty";
import { type Contents, type DutyChange, withMeta } from "./contents";
import { withKept } from "./kept";
import type { Errand } from "./serialSender";
import type { Stamper } from "./stamps";

/** The key under which the newest page of Duty hours is kept. */
export const DUTY_RECORD = "dutyRecord";

export interface DutyRecord {
  items: DutySpan[];
}

/** The signal may go before the record is read again, so a change that the server took joins it now. */
export function withRecordedChange(contents: Contents, change: DutyChange, stamper: Stamper) {
  const { items = [] } = (contents.kept[DUTY_RECORD]?.value ?? {}) as Partial<DutyRecord>;
  const record = { items: withChanges(items, [change], stamper.now()) };
  return withKept(contents, stamper, DUTY_RECORD, record);
}

/** Reads the record again if duty has changed since it was last read. */
export function nextRecordErrand({ meta }: Contents, stamper: Stamper): Errand | null {
  if (meta.dutyRev === meta.dutyRecordRev) return null;
  return {
    call: api("GET /duty-sessions"),
    done(contents, page) {
      const read = page ? withKept(contents, stamper, DUTY_RECORD, page) : contents;
      return withMeta(read, { dutyRecordRev: meta.dutyRev });
    },
  };
}
