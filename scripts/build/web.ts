import { existsSync } from "node:fs";
import { mkdir, mkdtemp, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { announce, APP, ROOT, runTool } from "../tools";
import { filesIn, fingerprint } from "./files";
import { precompress } from "./precompress";
import { writeServiceWorker } from "./serviceWorker";

/** Holds the fingerprint of the sources that a build was made from. */
const STAMP = ".sources";

const NOT_SOURCE =
  /\/(node_modules|testing|\.expo)$|\.test\.tsx?$|^app\/(android|ios|dist|e2e|native-tests)$/;

function sourcesFingerprint() {
  const files = filesIn(ROOT, ["app", "core", "scripts/build"], NOT_SOURCE);
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  return fingerprint(ROOT, [...files, "package-lock.json"], settings.sort());
}

async function exportWeb(folder: string) {
  announce("Building the web app. The first time takes about a minute.");
  const args = ["export", "--platform=web", "--output-dir", folder];
  // A test runner's NODE_ENV must not make this a different build.
  if (!runTool("expo", args, { cwd: APP, env: { NODE_ENV: "production" } })) {
    throw new Error("The web app did not build. Expo's message is above.");
  }
  await rm(join(folder, "metadata.json"), { force: true });
  announce("Preparing it for offline use");
  await writeServiceWorker(folder);
  announce("Compressing it");
  await precompress(folder);
}

/** Builds beside `folder` and then swaps, so a failed build leaves the last one whole. */
export async function buildWeb(folder: string) {
  const sources = sourcesFingerprint();
  const stamp = join(folder, STAMP);
  if (existsSync(stamp)) {
    if ((await readFile(stamp, "utf8")) === sources) return;
  } else if (existsSync(folder) && (await readdir(folder)).length > 0) {
    throw new Error(`${folder} holds files that no build made. Empty it, or choose another.`);
  }

  await mkdir(dirname(folder), { recursive: true });
  const scratch = await mkdtemp(join(dirname(folder), ".web-"));
  try {
    const draft = join(scratch, "new");
    await exportWeb(draft);
    await writeFile(join(draft, STAMP), sources);
    if (existsSync(folder)) await rename(folder, join(scratch, "old"));
    await rename(draft, folder);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
