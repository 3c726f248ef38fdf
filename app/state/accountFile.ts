import AsyncStorage from "@react-native-async-storage/async-storage";
import { eraseDatabase, openDatabase } from "device/database";
import { newId } from "device/ids";
import { claimTab } from "device/tab";
import { openOutbox } from "outbox";
import type { Link } from "outbox/types";
import { phoneClock } from "utils/clock";

const fileName = (partnerId: string) => `outbox-${partnerId}.db`;
const dutyKey = (partnerId: string) => `duty-${partnerId}`;

/** Opens one account's queue. `onBusy` is called while another browser tab has it. */
export async function openAccountFile(partnerId: string, link: Link, onBusy: () => void) {
  await claimTab(onBusy);
  const database = await openDatabase(fileName(partnerId));
  const dutyFlag = {
    read: () => AsyncStorage.getItem(dutyKey(partnerId)),
    write: (value: string) => AsyncStorage.setItem(dutyKey(partnerId), value),
  };
  const outbox = await openOutbox({ database, link, clock: phoneClock, newId, dutyFlag });
  return { outbox, close: () => outbox.close().then(() => database.close()) };
}

export async function eraseAccountFile(partnerId: string): Promise<void> {
  await AsyncStorage.removeItem(dutyKey(partnerId));
  await eraseDatabase(fileName(partnerId));
}
