import { type ErrorBody, SERVER_TIME_HEADER } from "core/api/common";
import { SECOND_MS } from "core/time";
import type { Reply, Result } from "./types";

/** Null for a reply that is not ours, such as a Wi-Fi login page or a proxy's error. */
export function serverTimeOf(reply: Reply | null): number | null {
  const ms = Number(reply?.headers[SERVER_TIME_HEADER]);
  return ms > 0 && Number.isFinite(ms) ? ms : null;
}

const isErrorBody = (body: unknown): body is ErrorBody =>
  typeof body === "object" && body !== null && "code" in body && "message" in body;

/** What a reply of ours means. */
export function resultOf<Body>({ status, body, headers }: Reply): Result<Body> {
  if (status >= 200 && status < 300) {
    // JSON that was cut off on the way reaches us as text.
    const isCutOff = typeof body === "string" && headers["content-type"]?.includes("json");
    return isCutOff ? { kind: "failed", error: null } : { kind: "ok", body: body as Body };
  }
  const error = isErrorBody(body) ? body : null;
  if (status === 429 || status === 503) {
    const waitMs = Number(headers["retry-after"]) * SECOND_MS;
    return { kind: "busy", error, ...(waitMs > 0 && { waitMs }) };
  }
  if (!error || status >= 500 || status === 408) return { kind: "failed", error };
  if (status === 401 || status === 403) return { kind: "shut_out", status, error };
  return { kind: "refused", status, error };
}
