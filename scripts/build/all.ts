import { join } from "node:path";
import { ROOT } from "../tools";
import { buildCli } from "./cli";
import { buildWeb } from "./web";

export const WEB_FOLDER = join(ROOT, "dist/web");

/** Everything that the `partner-workforce` command needs. */
export async function buildAll() {
  await buildCli();
  await buildWeb(WEB_FOLDER);
}
