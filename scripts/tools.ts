import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));
export const APP = join(ROOT, "app");
/** The built `partner-workforce` command. */
export const CLI = join(ROOT, "dist/cli.js");

export const announce = (step: string) => console.error(`> ${step}`);

export const readManifest = (path: string) =>
  JSON.parse(readFileSync(path, "utf8")) as {
    bin: string | Record<string, string>;
    dependencies: Record<string, string>;
  };

interface ToolOptions {
  /** The package that holds the command, where its name differs. */
  from?: string;
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

/** Runs a package's command, and says whether it succeeded. No shell, so Windows is no different. */
export function runTool(command: string, args: string[], options: ToolOptions = {}): boolean {
  const { from = command, cwd = ROOT, env } = options;
  const manifest = createRequire(join(cwd, "package.json")).resolve(`${from}/package.json`);
  const { bin } = readManifest(manifest);
  const script = join(dirname(manifest), typeof bin === "string" ? bin : bin[command]!);
  const { status } = spawnSync(process.execPath, [script, ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    stdio: ["ignore", "inherit", "inherit"],
  });
  return status === 0;
}

export function exitWithMessage(error: Error): never {
  console.error(error.message);
  process.exit(1);
}
