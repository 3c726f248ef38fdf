import type { FastifyInstance, FastifyRequest } from "fastify";

export interface LogOptions {
  level: string;
  /** Standard output if left out. */
  stream?: { write(line: string): void };
}

/** Logs name the route's pattern and never its URL, headers or body, which hold personal data. */
export const loggerOptions = (options: LogOptions) => ({
  ...options,
  serializers: {
    req: (request: FastifyRequest) => ({ method: request.method }),
    // A database's message can quote the values that it refused, so only the place is kept.
    err: (error: Error & { code?: string }) => ({
      type: error.name,
      message: (error.cause as typeof error | undefined)?.code ?? error.code ?? "",
      stack: (error.stack?.match(/^ +at .*/gm) ?? []).join("\n"),
    }),
  },
});

export function logReplies(app: FastifyInstance): void {
  app.addHook("onResponse", (request, reply, done) => {
    const { statusCode: status, elapsedTime } = reply;
    const facts = { method: request.method, route: request.routeOptions.url, status };
    request.log[status < 400 ? "debug" : "info"](
      { ...facts, ms: Math.round(elapsedTime) },
      "reply",
    );
    done();
  });
}
