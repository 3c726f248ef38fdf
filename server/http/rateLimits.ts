import rateLimit from "@fastify/rate-limit";
import { RATE_LIMITS } from "core/limits";
import { MINUTE_MS, SECOND_MS } from "core/time";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { refusal } from "../refusal";

/** Guesses are counted in the database instead, so that every process shares the count. */
type LimitName = Exclude<keyof typeof RATE_LIMITS, "guessesPerPhone">;
export type RateLimits = Record<LimitName, { max: number; minutes: number }>;

declare module "fastify" {
  interface FastifyInstance {
    /** Counts one request, and refuses it if it is over the limit. */
    limit: Record<LimitName, (request: FastifyRequest) => Promise<void>>;
  }
}

const CALLERS_REMEMBERED = 50_000;

export const tooManyRequests = (waitMs: number) =>
  refusal(429, "too_many_requests", {
    minutes: Math.ceil(waitMs / MINUTE_MS),
    seconds: Math.ceil(waitMs / SECOND_MS),
  });

export async function addRateLimits(app: FastifyInstance, changed: Partial<RateLimits> = {}) {
  await app.register(rateLimit, { global: false });
  const limiter = (name: LimitName) => {
    const { max, minutes } = changed[name] ?? RATE_LIMITS[name];
    const options = {
      max,
      timeWindow: minutes * MINUTE_MS,
      cache: CALLERS_REMEMBERED,
      keyGenerator: (request: FastifyRequest) => request.account?.id ?? request.ip,
    };
    const count = app.createRateLimit(options);
    return async (request: FastifyRequest) => {
      const result = await count(request);
      if (!result.isAllowed && result.isExceeded) throw tooManyRequests(result.ttl);
    };
  };
  app.decorate("limit", {
    callsPerAccount: limiter("callsPerAccount"),
    publicCallsPerAddress: limiter("publicCallsPerAddress"),
    signInsPerAddress: limiter("signInsPerAddress"),
    signUpsPerAddress: limiter("signUpsPerAddress"),
  });
}
