import { buildAll } from "./build/all";
import { exitWithMessage } from "./tools";

await buildAll().catch(exitWithMessage);
