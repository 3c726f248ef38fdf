import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

/** The files in `folders`, as sorted paths from `root` with forward slashes. */
export function filesIn(root: string, folders: string[], skip?: RegExp): string[] {
  return folders
    .flatMap((folder) =>
      readdirSync(join(root, folder), { withFileTypes: true }).flatMap((entry) => {
        const path = `${folder}/${entry.name}`;
        if (skip?.test(path)) return [];
        return entry.isDirectory() ? filesIn(root, [path], skip) : [path];
      }),
    )
    .sort();
}

/** Changes with a file's name or content, and with nothing else: a checkout resets every date. */
export function fingerprint(root: string, files: string[], settings: unknown): string {
  const hash = createHash("sha256").update(JSON.stringify(settings));
  for (const file of files) {
    const content = readFileSync(join(root, file));
    hash.update(`${file}\0${content.length}\0`).update(content);
  }
  return hash.digest("hex");
}
