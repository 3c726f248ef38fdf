import { mkdir, open, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { dirname, join, relative, resolve, sep } from "node:path";

/** Files are named by the server alone, as "folder/folder/name", and never rewritten. */
export interface PhotoStore {
  /** Resolves once the bytes would survive a power cut. */
  put(file: string, bytes: Buffer): Promise<void>;
  get(file: string): Promise<Buffer | undefined>;
  /** The files in a folder, at any depth. */
  list(folder: string): Promise<string[]>;
  /** Removes a file, or a folder with all that it holds, so that a power cut cannot bring it back. */
  remove(path: string): Promise<void>;
}

export async function syncFolder(path: string) {
  // Windows cannot sync a folder, and journals its names anyway.
  if (process.platform === "win32") return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

function ignoreMissing(error: NodeJS.ErrnoException) {
  if (error.code !== "ENOENT") throw error;
  return undefined;
}

export function photosOnDisk(folder: string): PhotoStore {
  const root = resolve(folder);
  async function remove(name: string) {
    const path = join(root, name);
    await rm(path, { recursive: true, force: true });
    await syncFolder(dirname(path)).catch(ignoreMissing);
  }
  return {
    async put(file, bytes) {
      const path = join(root, file);
      const firstMade = await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      try {
        await writeFile(path, bytes, { flush: true, mode: 0o600 });
      } catch (error) {
        await remove(file);
        throw error;
      }
      // A new name lasts only once the folder that lists it is synced.
      for (let made = path; made.length >= (firstMade ?? path).length; made = dirname(made)) {
        await syncFolder(dirname(made));
      }
    },
    get: (file) => readFile(join(root, file)).catch(ignoreMissing),
    async list(folder) {
      const entries = await readdir(join(root, folder), {
        recursive: true,
        withFileTypes: true,
      }).catch(ignoreMissing);
      return (entries ?? [])
        .filter((entry) => entry.isFile())
        .map(({ parentPath, name }) => relative(root, join(parentPath, name)).replaceAll(sep, "/"));
    },
    remove,
  };
}

export function photosInMemory(): PhotoStore {
  const files = new Map<string, Buffer>();
  return {
    put: async (file, bytes) => void files.set(file, bytes),
    get: async (file) => files.get(file),
    list: async (folder) => [...files.keys()].filter((file) => file.startsWith(folder)),
    async remove(path) {
      for (const file of files.keys()) if (`${file}/`.startsWith(`${path}/`)) files.delete(file);
    },
  };
}
