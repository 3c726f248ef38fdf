import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";
import { filesIn } from "./files";

const COMPRESSIBLE = /\.(html|js|css|json|svg|wasm|ttf|ico)$/;

/** Writes `.br` and `.gz` copies, which the server sends in place of compressing on each request. */
export async function precompress(folder: string) {
  const files = filesIn(folder, ["."]).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(
    files.map(async (file) => {
      const path = join(folder, file);
      const bytes = await readFile(path);
      await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
      await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}
