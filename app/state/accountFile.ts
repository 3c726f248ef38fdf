import { reportCrash } from "device/crashReports";
import { eraseDatabase, openDatabase } from "device/database";
import { newId } from "device/ids";
import { keyValues } from "device/keyValues";
import { claimTab } from "device/tab";
import { openOutbox } from "outbox";
import type { Link } from "outbox/types";
import { phoneClock } from "utils/clock";
import { saveSettings, useSettings } from "./settings";

const fileName = (partnerId: string) => `outbox-${partnerId}.db`;
const dutyKey = (partnerId: string) => `duty-${partnerId}`;

/** Opens one account's queue. `onBusy` is called while another browser tab has it. */
export async function openAccountFile(partnerId: string, link: Link, onBusy: () => void) {
  await claimTab(onBusy);
  const database = await openDatabase(fileName(partnerId));
  const dutyFlag = {
    read: () => keyValues.getItem(dutyKey(partnerId)),
    write: (value: string) => keyValues.setItem(dutyKey(partnerId), value),
  };
  const outbox = await openOutbox({ database, link, clock: phoneClock, newId, dutyFlag });
  return { outbox, close: () => outbox.close().then(() => database.close()) };
}

async function eraseAccountFile(partnerId: string): Promise<void> {
  await keyValues.removeItem(dutyKey(partnerId));
  await eraseDatabase(fileName(partnerId));
}

/** A time to erase that has come, whatever the clock says. */
export const AT_ONCE = 0;

export function toEraseWithout(partnerId: string): Record<string, number> {
  const { [partnerId]: _, ...others } = useSettings.getState().toErase;
  return others;
}

/**
 * Erases the signed-out accounts' files whose time has come. Only a signed-in account knows the
 * server's time, so a partner who comes back late still finds their sent work. The app may be closed
 * before this is done, so each start takes it up again.
 */
export async function eraseDueFiles(serverMs = AT_ONCE): Promise<void> {
  for (const [id, dueMs] of Object.entries(useSettings.getState().toErase)) {
    if (dueMs > serverMs) continue;
    await eraseAccountFile(id).then(
      () => saveSettings({ toErase: toEraseWithout(id) }),
      reportCrash,
    );
  }
}
