import { isIP } from "node:net";
import { fileURLToPath } from "node:url";
import { DEFAULT_PING_RETENTION_DAYS } from "core/duty";
import { DEFAULT_PACE } from "core/route/pace";
import type { ServerOptions } from "../server";

export const SETTINGS_HELP = `
Settings are environment variables:
  PORT, HOST            where to listen (8080, 127.0.0.1)
  DATA_DIR              the folder of photos and the SQLite database (./data)
  DATABASE_URL          a PostgreSQL database to use in place of SQLite
  PUBLIC_URL            the address that people open (the local one)
  TRUST_PROXY           proxies whose X-Forwarded-For is believed (loopback)
  OPERATOR_NAME         the company's name, for the notices
  OPERATOR_CONTACT      how partners reach the company
  PING_RETENTION_DAYS   how long location pings are kept (365)
  PHOTO_RETENTION_DAYS  how long job photos are kept (for good)
  ETA_BASE_MINUTES      minutes that any trip takes (3)
  ETA_MINUTES_PER_KM    minutes more for each straight km (4)
  SENTRY_DSN            lets the web app send crash reports there
  WEB_DIR               the built web app (the one in this package)
  LOG_LEVEL             debug, info, warn, error or silent (info)`;

/** Longer than staff have to deduct from a job, and then the partner to question it. */
const MIN_PHOTO_RETENTION_DAYS = 15;
const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"];

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  server: ServerOptions;
}

function isProxyAddress(text: string): boolean {
  const [, address = "", bits = "1"] = /^([^/]*)(?:\/(\d+))?$/.exec(text.trim()) ?? [];
  const maxBits = isIP(address) === 4 ? 32 : 128;
  return text.trim() === "loopback" || (isIP(address) > 0 && +bits >= 1 && +bits <= maxBits);
}

/** Throws one line that names the first bad setting. A blank setting counts as not set. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const text = (name: string) => env[name]?.trim() || undefined;

  function setting(name: string, expected: string, isValid: (value: string) => boolean) {
    const value = text(name);
    // The value is not repeated, since a URL may hold a password.
    if (value && !isValid(value)) throw new Error(`${name} must be ${expected}.`);
    return value;
  }

  function number(name: string, usual: number, min: number, max: number, kind = "whole number") {
    const form = kind === "number" ? /^\d+(\.\d+)?$/ : /^\d+$/;
    const isValid = (value: string) => form.test(value) && +value >= min && +value <= max;
    return Number(setting(name, `a ${kind} from ${min} to ${max}`, isValid) ?? usual);
  }

  const url = (name: string, expected: string, form: RegExp) =>
    setting(name, expected, (value) => form.test(value) && URL.canParse(value));

  const publicUrl = url(
    "PUBLIC_URL",
    "an address with no path, such as https://partners.example.com",
    /^https?:\/\/[^/?#@]+\/?$/i,
  );
  const level = setting("LOG_LEVEL", `one of ${LOG_LEVELS.join(", ")}`, (value) =>
    LOG_LEVELS.includes(value.toLowerCase()),
  );
  return {
    port: number("PORT", 8080, 0, 65535),
    host: text("HOST") ?? "127.0.0.1",
    dataDir: text("DATA_DIR") ?? "./data",
    databaseUrl: setting("DATABASE_URL", "a postgres:// address", (value) =>
      /^postgres(ql)?:\/\//.test(value),
    ),
    server: {
      publicUrl: publicUrl && new URL(publicUrl).origin,
      trustProxy: setting("TRUST_PROXY", "addresses or ranges, such as 10.0.0.0/8", (value) =>
        value.split(",").every(isProxyAddress),
      ),
      webDir: text("WEB_DIR") ?? fileURLToPath(new URL("web", import.meta.url)),
      sentryDsn: url("SENTRY_DSN", "the https:// address that Sentry gives", /^https?:\/\//),
      log: { level: level?.toLowerCase() ?? "info" },
      operator: {
        name: text("OPERATOR_NAME") ?? null,
        contact: text("OPERATOR_CONTACT") ?? null,
        pingRetentionDays: number("PING_RETENTION_DAYS", DEFAULT_PING_RETENTION_DAYS, 1, 3650),
        photoRetentionDays:
          number("PHOTO_RETENTION_DAYS", 0, MIN_PHOTO_RETENTION_DAYS, 3650) || null,
      },
      pace: {
        baseMinutes: number("ETA_BASE_MINUTES", DEFAULT_PACE.baseMinutes, 0, 60, "number"),
        minutesPerKm: number("ETA_MINUTES_PER_KM", DEFAULT_PACE.minutesPerKm, 0.5, 60, "number"),
      },
    },
  };
}
