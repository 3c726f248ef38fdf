import type { Fix } from "core/job/events";
import { isFresh } from "core/job/flags";
import type { Contents } from "./contents";
import type { Duty } from "./duty";
import type { Permit } from "./permit";
import { withPing } from "./pings";
import { createPlaces } from "./places";
import type { Stamper } from "./stamps";
import type { Store } from "./store";
import type { OutboxPorts } from "./types";
import type { JobOf } from "./view";

interface LocationParts extends Pick<OutboxPorts, "clock" | "newId"> {
  store: Store;
  stamper: Stamper;
  permit: Permit;
  duty: Duty;
  jobOf: JobOf;
}

export type Locator = ReturnType<typeof createLocator>;

/** What the outbox does with the phone's fixes. None is used outside duty or an active job. */
export function createLocator(parts: LocationParts) {
  const { store, stamper, permit, duty } = parts;
  const places = createPlaces(parts);

  const take = (offered: Fix, mayPing: boolean) =>
    store.update((contents) => {
      const running = permit.isOpen() ? duty.running(contents) : [];
      const fix = running.length ? stamper.fixFor(offered) : undefined;
      if (!fix || !isFresh(fix, stamper.stamp().at)) return contents;
      const placed = places.withFix(contents, fix);
      return mayPing ? withPing(placed, fix, running, parts) : placed;
    });

  const expired = (contents: Contents) =>
    duty.running(contents).length ? places.overdueEnded(contents) : places.forgotten(contents);

  return {
    offerFix: (fix: Fix) => take(fix, true),
    /** A step's own fix serves the other jobs too. */
    offerStepFix: (fix: Fix) => take(fix, false),
    forget: () => store.update(places.forgotten),
    /** Ends the waits that no fix can confirm any more. */
    expire: () => void store.update(expired),
  };
}
