/** A sheet above these is refused. */
export const SHEET_LIMITS = {
  rows: 20_000,
  megabytes: 10,
  /** What a workbook, which is a zip file, may unpack to. */
  unpackedMegabytes: 64,
  readerMegabytes: 256,
  readerSeconds: 30,
  /** The preview lists so many problems, and counts the rest. */
  problemsListed: 1000,
} as const;

export const MEGABYTE = 1024 * 1024;
