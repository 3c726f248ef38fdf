export const JOB_PHOTOS = "jobs";
export const ID_PHOTOS = "id";

/** Files are named by the server alone, as "folder/folder/name", and never rewritten. */
export interface PhotoStore {
  /** Resolves once the bytes would survive a power cut. */
  put(file: string, bytes: Buffer): Promise<void>;
  get(file: string): Promise<Buffer | undefined>;
  /** Removes a file, or a folder with all that it holds, so that a power cut cannot bring it back. */
  remove(path: string): Promise<void>;
  /** Folder by folder, the files of each that has changed since then. */
  list(changedSinceMs?: number): AsyncIterable<string[]>;
  writtenAtMs(file: string): Promise<number | undefined>;
  /** Makes the store ready for use. One that should hold photos and is gone is not made again. */
  prepare(shouldHoldPhotos: boolean): Promise<void>;
  /** Fails as `put` would, if the store is gone, read-only or full. */
  check(): Promise<void>;
}

export function photosInMemory(): PhotoStore {
  const files = new Map<string, { bytes: Buffer; writtenAtMs: number }>();
  return {
    put: async (file, bytes) => void files.set(file, { bytes, writtenAtMs: Date.now() }),
    get: async (file) => files.get(file)?.bytes,
    async remove(path) {
      for (const file of files.keys()) if (`${file}/`.startsWith(`${path}/`)) files.delete(file);
    },
    async *list() {
      yield [...files.keys()];
    },
    writtenAtMs: async (file) => files.get(file)?.writtenAtMs,
    prepare: async () => {},
    check: async () => {},
  };
}
