import { constants, existsSync } from "node:fs";
import * as fs from "node:fs/promises";
import { dirname, join, resolve } from "node:path";
import { outageOf, PHOTOS_DOWN } from "../db/outage";
import { ID_PHOTOS, JOB_PHOTOS, type PhotoStore } from "./store";

/** With less than this free, the next photo or commit may not fit. */
const MIN_FREE_BYTES = 1024 * 1024;

export async function syncFolder(path: string) {
  // Windows cannot sync a folder, and journals its names anyway.
  if (process.platform === "win32") return;
  const folder = await fs.open(path);
  await folder.sync().finally(() => folder.close());
}

function ignoreMissing(error: NodeJS.ErrnoException) {
  if (error.code !== "ENOENT") throw error;
  return undefined;
}

/** No failure of the disk is the request's fault, so each one tells the phone to wait. */
function asOutage(cause: Error): never {
  if (outageOf(cause) === "disk_full") throw cause;
  throw Object.assign(new Error(cause.message, { cause }), { code: PHOTOS_DOWN });
}

export function photosOnDisk(folder: string): PhotoStore {
  const root = resolve(folder);
  // Only `prepare` makes this folder, so it tells the store from an empty mount point.
  const landmark = join(root, JOB_PHOTOS);
  const requireMounted = () => fs.access(landmark);
  const writtenAtMs = async (name: string) =>
    (await fs.stat(join(root, name)).catch(ignoreMissing))?.mtimeMs;

  async function remove(name: string) {
    await requireMounted();
    const path = join(root, name);
    await fs.rm(path, { recursive: true, force: true });
    await syncFolder(dirname(path)).catch(ignoreMissing);
  }

  async function put(file: string, bytes: Buffer) {
    await requireMounted();
    const path = join(root, file);
    const firstMade = await fs.mkdir(dirname(path), { recursive: true, mode: 0o700 });
    try {
      await fs.writeFile(path, bytes, { flush: true, mode: 0o600 });
      // A new name lasts only once the folder that lists it is synced.
      for (let made = path; made.length >= (firstMade ?? path).length; made = dirname(made)) {
        await syncFolder(dirname(made));
      }
    } catch (error) {
      await remove(file);
      throw error;
    }
  }

  async function get(file: string) {
    const bytes = await fs.readFile(join(root, file)).catch(ignoreMissing);
    if (!bytes) await requireMounted();
    return bytes;
  }

  async function namesIn(parent: string, kind: "isFile" | "isDirectory") {
    const entries = await fs
      .readdir(join(root, parent), { withFileTypes: true })
      .catch(ignoreMissing);
    return (entries ?? []).filter((entry) => entry[kind]()).map(({ name }) => `${parent}/${name}`);
  }

  async function check() {
    for (const path of [root, landmark]) await fs.access(path, constants.W_OK);
    const { bavail, bsize } = await fs.statfs(root);
    if (bavail * bsize < MIN_FREE_BYTES) {
      throw Object.assign(new Error("The disk is full."), { code: "ENOSPC" });
    }
  }

  return {
    put: (file, bytes) => put(file, bytes).catch(asOutage),
    get: (file) => get(file).catch(asOutage),
    remove: (name) => remove(name).catch(asOutage),
    check: () => check().catch(asOutage),
    writtenAtMs,
    async *list(changedSinceMs = 0) {
      for (const kind of [ID_PHOTOS, JOB_PHOTOS]) {
        for (const name of await namesIn(kind, "isDirectory")) {
          if (((await writtenAtMs(name)) ?? 0) >= changedSinceMs) yield namesIn(name, "isFile");
        }
      }
    },
    async prepare(shouldHoldPhotos) {
      if (shouldHoldPhotos && !existsSync(join(root, ID_PHOTOS))) return;
      if (!(await fs.mkdir(landmark, { recursive: true, mode: 0o700 }))) return;
      for (const parent of [root, dirname(root)]) await syncFolder(parent);
    },
  };
}
