import type * as Native from "./storage";

const POOL_FOLDER = "expo-sqlite";
const POOL_HEADER_BYTES = 4096;
const SPARE_FILES = 12;

/**
 * expo-sqlite keeps databases and journals in a pool of six files that never grows, so a sixth
 * account could not save anything. As it starts, it takes in every empty file in its folder.
 */
async function growPool() {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(POOL_FOLDER, { create: true });
  const files = [];
  for await (const entry of pool.values()) if (entry.kind === "file") files.push(entry.getFile());
  let spare = (await Promise.all(files)).filter(({ size }) => size <= POOL_HEADER_BYTES).length;
  for (; spare < SPARE_FILES; spare += 1) {
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
  }
}

let prepared: Promise<void> | undefined;

export const prepareStorage: typeof Native.prepareStorage = () => {
  if (!prepared) {
    // Not awaited: Firefox holds the answer until the user has seen a prompt.
    void navigator.storage.persist();
    prepared = growPool();
    // So that Try again does try again.
    prepared.catch(() => (prepared = undefined));
  }
  return prepared;
};
