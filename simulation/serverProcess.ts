import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { build } from "esbuild";
import { onTestFinished } from "vitest";
import { scratchFolder } from "./scratch";

const ROOT = join(import.meta.dirname, "..");

/** Returns a function that starts `serve` on the folder. It is bundled once, to start quickly. */
export async function serverProcessOn(dataDir) {
  // Inside node_modules, so that the bundle finds its packages.
  const cache = join(ROOT, "node_modules", ".cache");
  await mkdir(cache, { recursive: true });
  const outfile = join(await scratchFolder(cache), "cli.mjs");
  await build({
    absWorkingDir: ROOT,
    entryPoints: ["server/cli/main.ts"],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    packages: "external",
    alias: { core: "./core" },
  });

  return async () => {
    const env = { PORT: "0", HOST: "127.0.0.1", DATA_DIR: dataDir, LOG_LEVEL: "silent" };
    const stdio = ["ignore", "pipe", "inherit"];
    const child = spawn(process.execPath, [outfile, "serve"], { env, stdio });
    const exited = once(child, "exit");
    const kill = () => (child.kill("SIGKILL"), exited);
    onTestFinished(kill);
    for await (const line of createInterface(child.stdout)) {
      const [origin] = line.match(/http:\/\/127\.0\.0\.1:\d+/) ?? [];
      if (origin) return { origin, kill };
    }
    throw new Error("The server did not start.");
  };
}
