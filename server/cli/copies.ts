import { SECOND_MS } from "core/time";
import { backUp } from "../copy/backup";
import { moveToPostgres } from "../copy/move";
import type { Progress } from "../copy/photos";
import { restore } from "../copy/restore";
import { requireOwnLog } from "../db/sqliteFile";
import { existingSqliteFile } from "../storage";
import type { Settings } from "./settings";
import { existing, withStorage } from "./storedData";

const PROGRESS_EVERY_MS = 5 * SECOND_MS;

/** Whole lines, which read as well in a scheduler's log as on a terminal. */
function showProgress(): Progress {
  console.log("Copying the database.");
  let shownMs = -Infinity;
  return (done, total) => {
    if (done < total && performance.now() - shownMs < PROGRESS_EVERY_MS) return;
    shownMs = performance.now();
    console.log(`Photos: ${done} of ${total}.`);
  };
}

const lacking = (lost: string[]) => `${lost.length}, such as ${lost[0]}`;

export async function runBackup(settings: Settings, folder: string, linkTo?: string) {
  const lost = await withStorage(existing(settings), (storage) =>
    backUp(storage, folder, { linkTo, onProgress: showProgress() }),
  );
  if (lost.length > 0) {
    throw new Error(
      `The backup in ${folder} lacks photos that DATA_DIR does not have: ${lacking(lost)}.`,
    );
  }
  console.log(`The backup is in ${folder}.`);
}

export async function runRestore(settings: Settings, folder: string) {
  const { lost, setAside } = await restore(folder, settings, { onProgress: showProgress() });
  console.log("Restored. Start the server: staff then sign in again and are shown what to check.");
  if (setAside) console.log(`What was replaced is in ${setAside}. Delete it once all is well.`);
  if (lost.length > 0) throw new Error(`The backup lacks photos: ${lacking(lost)}.`);
}

export async function runMove({ dataDir, databaseUrl }: Settings) {
  if (!databaseUrl) throw new Error("Set DATABASE_URL to the PostgreSQL database to move to.");
  requireOwnLog(existingSqliteFile(dataDir));
  const setAside = await moveToPostgres(dataDir, databaseUrl);
  console.log("Moved. Serve with this DATABASE_URL and the same DATA_DIR, which has the photos.");
  console.log(`Once that works, delete ${setAside}.`);
}
