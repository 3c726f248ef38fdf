import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { onTestFinished } from "vitest";

/** An empty folder that is removed when the test ends. */
export async function scratchFolder(parent = tmpdir()) {
  const folder = await mkdtemp(join(parent, "simulation-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}
