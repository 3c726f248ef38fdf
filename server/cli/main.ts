import { Command } from "commander";
import { version } from "../../package.json";
import { buildDemo } from "../demo/demo";
import { runBackup, runMove, runRestore } from "./copies";
import { listen } from "./listen";
import { readSettings, SETTINGS_HELP } from "./settings";
import { createStaff, offerFirstStaff, removeStaff, resetPassword } from "./staff";
import { existing, oneLine, openServer, withContext } from "./storedData";

const settings = () => readSettings(process.env);

const program = new Command("partner-workforce")
  .description("The server and web app for doorstep car care partners and their staff")
  .version(version)
  .addHelpText("after", SETTINGS_HELP);

program
  .command("serve")
  .description("run the server and the web app on stored data")
  .action(async () => {
    const server = await openServer(settings());
    await offerFirstStaff(server.ctx);
    await listen(server, settings());
  });

program
  .command("demo")
  .description("run them in memory, with sample records")
  .action(async () => {
    const quiet = readSettings({ LOG_LEVEL: "warn", ...process.env });
    await listen(await buildDemo(quiet.server), quiet);
    console.log("This is a demo with sample records. Nothing is kept after it stops.");
  });

program
  .command("add-staff")
  .description("create a staff account; the password comes from a prompt or standard input")
  .requiredOption("--phone <number>", "the phone number to sign in with")
  .requiredOption("--name <name>", "the person's name")
  .action((details: { phone: string; name: string }) =>
    withContext(settings(), (ctx) => createStaff(ctx, details)),
  );

program
  .command("remove-staff")
  .description("end a staff account's access")
  .requiredOption("--phone <number>", "the phone number that it signs in with")
  .action((details: { phone: string }) =>
    withContext(existing(settings()), (ctx) => removeStaff(ctx, details)),
  );

program
  .command("reset-staff-password")
  .description("set a staff account's password, which comes from a prompt or standard input")
  .requiredOption("--phone <number>", "the phone number that it signs in with")
  .action((details: { phone: string }) =>
    withContext(existing(settings()), (ctx) => resetPassword(ctx, details)),
  );

program
  .command("backup")
  .description("copy the stored data, also while it is served")
  .argument("<folder>", "a new or empty folder")
  .option("--link-to <earlier>", "hard-link the photos that this earlier backup already has")
  .action((folder: string, { linkTo }: { linkTo?: string }) =>
    runBackup(settings(), folder, linkTo),
  );

program
  .command("restore")
  .description("put a backup in the place of the stored data; stop the server first")
  .argument("<folder>", "a folder that backup made")
  .action((folder: string) => runRestore(settings(), folder));

program
  .command("move-to-postgres")
  .description("move the SQLite database in DATA_DIR to the empty database at DATABASE_URL")
  .action(() => runMove(settings()));

program.parseAsync().catch((error: unknown) => program.error(oneLine(error)));
