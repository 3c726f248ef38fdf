const DISK_FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
// System errors, a held SQLite lock, and PostgreSQL's connection, shutdown and deadlock states.
const UNREACHABLE =
  /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|SQLITE_BUSY\w*|08...|57P0[123]|53300|40P01)$/;
// pg gives these no code.
const CONNECTION_LOST = /^Connection terminated|is not queryable|when trying to connect|\.s\.PGSQL/;

/** Names a failure that will pass, and is no fault of the request or the code. */
export function outageOf(error: Error & { code?: unknown }) {
  const code = String(error.code);
  if (DISK_FULL.test(code)) return "disk_full";
  if (UNREACHABLE.test(code) || CONNECTION_LOST.test(error.message)) return "database_down";
  return null;
}
