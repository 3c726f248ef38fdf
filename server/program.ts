import { createRequire } from "node:module";
import { extname } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

/**
 * What Node is given to run a program that lies beside the module at `moduleUrl`, as source or
 * built. Source needs the loader that runs it here.
 */
export function programArguments(moduleUrl: string, name: string): string[] {
  const ending = extname(new URL(moduleUrl).pathname) === ".ts" ? "ts" : "js";
  const program = fileURLToPath(new URL(`${name}.${ending}`, moduleUrl));
  if (ending === "js") return [program];
  return ["--import", pathToFileURL(createRequire(moduleUrl).resolve("tsx")).href, program];
}
