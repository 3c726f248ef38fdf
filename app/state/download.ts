import { SHEET_TYPES } from "core/api/exports";
import type { Request } from "core/api/request";
import { MINUTE_MS } from "core/time";
import { saveFile } from "device/files";
import { call } from "./session";

/** A year's sheet is made while it is sent. */
const DOWNLOAD_MS = 10 * MINUTE_MS;

export async function download(request: Request<Uint8Array>, fileName: string): Promise<void> {
  const bytes = await call({ ...request, wantsBytes: true, timeoutMs: DOWNLOAD_MS });
  await saveFile(fileName, bytes, SHEET_TYPES[fileName.endsWith(".csv") ? "csv" : "xlsx"]);
}
