/** The code of any failure of the photo folder, other than a full disk. */
export const PHOTOS_DOWN = "PHOTOS_DOWN";

const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|53100)$/;
const NETWORK =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$/;
const SQLITE = /^SQLITE_(BUSY|IOERR|READONLY|CANTOPEN|CORRUPT)/;
/** Lost connection, shutdown, too many clients, deadlock, read-only, and the three time limits. */
const POSTGRES = /^(08...|57P0[123]|53300|40P01|25006|55P03|57014|25P03)$/;
// pg gives these no code.
const CONNECTION_LOST =
  /^Connection terminated|^Query read timeout|not queryable|when trying to connect|\.s\.PGSQL/;

/** Names a failure of storage, which is no fault of the request or the code. */
export function outageOf(error: Error & { code?: unknown }) {
  const code = String(error.code);
  if (code === PHOTOS_DOWN) return "photos_down";
  if (DISK_FULL.test(code)) return "disk_full";
  const isDown = [NETWORK, SQLITE, POSTGRES].some((codes) => codes.test(code));
  return isDown || CONNECTION_LOST.test(error.message) ? "database_down" : null;
}
