import type { ErrorBody } from "core/api/common";
import type { Request } from "core/api/request";
import { i18n } from "i18n";
import type { Link, Result } from "outbox/types";

type Failure = Exclude<Result<unknown>, { kind: "ok" }>;

/** A call that did not succeed. Its message is ready to show. */
export class CallError extends Error {
  readonly kind: Failure["kind"];
  readonly body: ErrorBody | null;

  constructor(failure: Failure) {
    const body = failure.kind === "offline" ? null : failure.error;
    super(body?.message ?? i18n.t(failure.kind === "offline" ? "error.offline" : "error.noAnswer"));
    this.kind = failure.kind;
    this.body = body;
  }
}

export async function request<Body>(link: Link, call: Request<Body>): Promise<Body> {
  const result = await link.call<Body>(call);
  if (result.kind !== "ok") throw new CallError(result);
  return result.body;
}
