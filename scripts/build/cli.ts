import { existsSync } from "node:fs";
import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { isBuiltin } from "node:module";
import { dirname, join, parse } from "node:path";
import { build, type Metafile } from "esbuild";
import { CLI, readManifest, ROOT } from "../tools";
import { filesIn, fingerprint } from "./files";

/** The command starts these, from beside itself, for work that may take a lot of memory. */
const CHILD_PROGRAMS = ["server/sheets/readerProcess.ts", "server/photos/decoderProcess.ts"];

/** A checkout has every workspace's packages, and an operator's install has only the root's. */
function checkDependencies({ outputs }: Metafile) {
  const declared = Object.keys(readManifest(join(ROOT, "package.json")).dependencies);
  for (const { path } of Object.values(outputs).flatMap((output) => output.imports)) {
    if (isBuiltin(path) || declared.some((name) => `${path}/`.startsWith(`${name}/`))) continue;
    throw new Error(`The server imports ${path}. Add it to "dependencies" in package.json.`);
  }
}

/** Deriving them takes seconds, so they are kept for as long as `core` stays the same. */
async function repliesAsJson(): Promise<string> {
  const sources = fingerprint(
    ROOT,
    [...filesIn(ROOT, ["core"], /node_modules/), "scripts/build/replies.ts"],
    null,
  );
  const kept = join(ROOT, "node_modules/.cache/replies", sources);
  if (!existsSync(kept))
    await replaceFile(kept, JSON.stringify((await import("./replies")).describeReplies()));
  return readFile(kept, "utf8");
}

async function replaceFile(path: string, content: string, mode?: number) {
  const draft = `${path}.${process.pid}`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(draft, content, { mode });
  await rename(draft, path);
}

/** Quick, so it is simply done every time. */
export async function buildCli() {
  const { outputFiles, metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: {
      [parse(CLI).name]: "server/cli/main.ts",
      ...Object.fromEntries(CHILD_PROGRAMS.map((path) => [parse(path).name, path])),
    },
    outdir: dirname(CLI),
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    packages: "external",
    alias: { core: "./core", server: "./server" },
    define: { BUILT_REPLIES: await repliesAsJson() },
    metafile: true,
    write: false,
  });
  checkDependencies(metafile);
  for (const { path, text } of outputFiles)
    await replaceFile(path, `#!/usr/bin/env node\n${text}`, 0o755);
}
