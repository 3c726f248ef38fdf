import { mkdir, rename, writeFile } from "node:fs/promises";
import { isBuiltin } from "node:module";
import { dirname, join } from "node:path";
import { build, type Metafile } from "esbuild";
import { readManifest, ROOT } from "../tools";

/** A checkout has every workspace's packages, and an operator's install has only the root's. */
function checkDependencies({ outputs }: Metafile) {
  const declared = Object.keys(readManifest(join(ROOT, "package.json")).dependencies);
  for (const { path } of Object.values(outputs).flatMap((output) => output.imports)) {
    if (isBuiltin(path) || declared.some((name) => `${path}/`.startsWith(`${name}/`))) continue;
    throw new Error(`The server imports ${path}. Add it to "dependencies" in package.json.`);
  }
}

/** Takes a tenth of a second, so it is simply done every time. */
export async function buildCli(outfile: string) {
  const { outputFiles, metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: ["server/cli/main.ts"],
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    packages: "external",
    alias: { core: "./core", server: "./server" },
    metafile: true,
    write: false,
  });
  checkDependencies(metafile);
  const code = outputFiles[0]!.text.replace(/^#!.*\n/, "");
  const draft = `${outfile}.${process.pid}`;
  await mkdir(dirname(outfile), { recursive: true });
  await writeFile(draft, `#!/usr/bin/env node\n${code}`, { mode: 0o755 });
  await rename(draft, outfile);
}
