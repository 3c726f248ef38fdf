import { join } from "node:path";
import type { Context } from "../context";
import { SQLITE_FILE } from "../db/sqlite";
import { requireOwnLog } from "../db/sqliteFile";
import { errorBody } from "../http/errors";
import { Refusal } from "../refusal";
import { buildServer, openContext, type Server } from "../server";
import { existingSqliteFile, lockFolder, type Storage, storedIn } from "../storage";
import type { Settings } from "./settings";

export function oneLine(error: unknown): string {
  if (error instanceof Refusal) return errorBody(error, "en").message;
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}

/** Says in a failure which setting to look at. */
async function opening<Opened>({ dataDir, databaseUrl }: Settings, open: () => Promise<Opened>) {
  try {
    return await open();
  } catch (error) {
    const place = databaseUrl ? "DATABASE_URL and DATA_DIR" : `DATA_DIR (${dataDir})`;
    throw new Error(`Cannot open the data in ${place}: ${oneLine(error)}`, { cause: error });
  }
}

function checkedStorage({ dataDir, databaseUrl }: Settings): Storage {
  if (!databaseUrl) requireOwnLog(join(dataDir, SQLITE_FILE));
  return storedIn(dataDir, databaseUrl);
}

/** For commands that must not take a mistyped folder for a new installation. */
export function existing(settings: Settings): Settings {
  if (!settings.databaseUrl) existingSqliteFile(settings.dataDir);
  return settings;
}

export async function withStorage<Result>(
  settings: Settings,
  work: (storage: Storage) => Promise<Result>,
) {
  const storage = await opening(settings, async () => checkedStorage(settings));
  return work(storage).finally(() => storage.database.db.destroy());
}

export const withContext = (settings: Settings, work: (ctx: Context) => Promise<void>) =>
  withStorage(settings, async (storage) =>
    work(await opening(settings, () => openContext(storage))),
  );

/** Only PostgreSQL can be shared, so a server on SQLite keeps the folder to itself. */
export const openServer = (settings: Settings): Promise<Server> =>
  opening(settings, async () => {
    const unlock = settings.databaseUrl ? undefined : lockFolder(settings.dataDir);
    if (unlock) process.once("exit", unlock);
    return buildServer(checkedStorage(settings), settings.server);
  });
