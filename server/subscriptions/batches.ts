import { setImmediate as otherCalls } from "node:timers/promises";

/** So many subscriptions hold the database for some tens of milliseconds. */
const BATCH_SIZE = 100;

/** Works through a long list, and lets other calls be answered between its batches. */
export async function inBatches<Item>(items: Item[], work: (batch: Item[]) => unknown) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await work(items.slice(start, start + BATCH_SIZE));
    await otherCalls();
  }
}
