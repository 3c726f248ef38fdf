import { Command } from "commander";
import { version } from "../../package.json";
import { backUp } from "../copy/backup";
import { moveToPostgres } from "../copy/move";
import { buildDemo } from "../demo/demo";
import { errorBody } from "../http/errors";
import { Refusal } from "../refusal";
import { buildServer, openContext } from "../server";
import { existingSqliteFile, type Storage, storedIn } from "../storage";
import { listen } from "./listen";
import { readSettings, type Settings, SETTINGS_HELP } from "./settings";
import { createStaff, offerFirstStaff } from "./staff";

function oneLine(error: unknown): string {
  if (error instanceof Refusal) return errorBody(error, "en").message;
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
}

async function withStoredData<Opened>(
  settings: Settings,
  open: (storage: Storage) => Promise<Opened>,
) {
  const { dataDir, databaseUrl } = settings;
  try {
    return await open(storedIn(dataDir, databaseUrl));
  } catch (error) {
    const place = databaseUrl ? "DATABASE_URL and DATA_DIR" : `DATA_DIR (${dataDir})`;
    throw new Error(`Cannot open the data in ${place}: ${oneLine(error)}`, { cause: error });
  }
}

const program = new Command("partner-workforce")
  .description("The server and web app for doorstep car care partners and their staff")
  .version(version)
  .addHelpText("after", SETTINGS_HELP);

program
  .command("serve")
  .description("run the server and the web app on stored data")
  .action(async () => {
    const settings = readSettings(process.env);
    const server = await withStoredData(settings, (storage) =>
      buildServer(storage, settings.server),
    );
    await offerFirstStaff(server.ctx);
    await listen(server, settings);
  });

program
  .command("demo")
  .description("run them in memory, with sample records")
  .action(async () => {
    const settings = readSettings({ LOG_LEVEL: "warn", ...process.env });
    await listen(await buildDemo(settings.server), settings);
    console.log("This is a demo with sample records. Nothing is kept after it stops.");
  });

program
  .command("add-staff")
  .description("create a staff account; the password comes from a prompt or standard input")
  .requiredOption("--phone <number>", "the phone number to sign in with")
  .requiredOption("--name <name>", "the person's name")
  .action(async (details: { phone: string; name: string }) => {
    const ctx = await withStoredData(readSettings(process.env), openContext);
    await createStaff(ctx, details).finally(() => ctx.db.destroy());
  });

program
  .command("backup")
  .description("copy the stored data, also while it is served, to a folder usable as DATA_DIR")
  .argument("<folder>", "a new or empty folder")
  .action(async (folder: string) => {
    const settings = readSettings(process.env);
    if (!settings.databaseUrl) existingSqliteFile(settings.dataDir);
    const storage = await withStoredData(settings, async (opened) => opened);
    const lost = await backUp(storage, folder).finally(() => storage.database.db.destroy());
    if (lost.length > 0) {
      throw new Error(
        `The backup in ${folder} lacks photos that DATA_DIR does not have: ${lost.length}, such as ${lost[0]}.`,
      );
    }
    console.log(`The backup is in ${folder}.`);
  });

program
  .command("move-to-postgres")
  .description("move the SQLite database in DATA_DIR to the empty database at DATABASE_URL")
  .action(async () => {
    const { dataDir, databaseUrl } = readSettings(process.env);
    if (!databaseUrl) throw new Error("Set DATABASE_URL to the PostgreSQL database to move to.");
    const setAside = await moveToPostgres(dataDir, databaseUrl);
    console.log("Moved. Serve with this DATABASE_URL and the same DATA_DIR, which has the photos.");
    console.log(`Once that works, delete ${setAside}.`);
  });

program.parseAsync().catch((error: unknown) => program.error(oneLine(error)));
