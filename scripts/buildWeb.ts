// `npx tsx scripts/buildWeb.ts [FOLDER]` builds the web app alone, by default into dist/web.
import { resolve } from "node:path";
import { WEB_FOLDER } from "./build/all";
import { buildWeb } from "./build/web";
import { exitWithMessage } from "./tools";

await buildWeb(resolve(process.argv[2] ?? WEB_FOLDER)).catch(exitWithMessage);
