import type * as Native from "./tab";

const LOCK = "database";

let claim: Promise<void> | undefined;

export const claimTab: typeof Native.claimTab = (onBusy) =>
  (claim ??= new Promise((claimed, failed) => {
    const holdUntilClosed = () => new Promise<never>(() => claimed());
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (lock) => {
        if (lock) return holdUntilClosed();
        onBusy();
        return navigator.locks.request(LOCK, holdUntilClosed);
      })
      .catch(failed);
  }));
