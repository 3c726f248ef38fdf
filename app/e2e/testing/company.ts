import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";
import { require as requireSource } from "tsx/cjs/api";

const fromRoot = (path) => fileURLToPath(new URL(`../../../${path}`, import.meta.url));
// Playwright's loader cannot read the server's JSON imports.
export const source = (path) => requireSource(fromRoot(path), import.meta.url);

export const { HOME, PASSWORD, START_MS, makeJpeg, startServer } = source(
  "server/testing/harness.ts",
);
export const { LOCALES } = source("core/locales/index.ts");
export const { shifted } = source("core/geo.ts");

const WEB_DIR = process.env.WEB_DIR ?? fromRoot("dist/web");

/** A clock that runs from a weekday morning, and can be moved on. */
function runningClock() {
  let offset = START_MS - Date.now();
  return { now: () => Date.now() + offset, skip: (ms) => void (offset += ms) };
}

/**
 * The real server on a port of its own. `fault`, when set, may hold a request or answer it in its
 * place, since Playwright's routes can miss a page that has a service worker. New requests wait
 * for the promise `paused`.
 */
export async function startCompany(options = {}) {
  const company = await startServer({
    clock: runningClock(),
    listen: true,
    webDir: WEB_DIR,
    ...options,
  });
  const { server } = company.app;
  const [serve] = server.listeners("request");
  server.removeAllListeners("request");
  server.on("request", async (request, reply) => {
    await company.paused;
    if (!(await company.fault?.(request, reply))) serve(request, reply);
  });
  return company;
}

/** Starts the built command, as an operator would. */
export const runCommand = (args, env = {}) =>
  spawn(process.execPath, [fromRoot("dist/cli.js"), ...args], {
    env: { ...process.env, DATABASE_URL: undefined, PORT: "0", WEB_DIR, ...env },
    stdio: ["pipe", "pipe", "inherit"],
  });

/** Runs `serve` or `demo` until `close`, and gives the address that it printed. */
export async function serveCommand(command, env) {
  const child = runCommand([command], env);
  const exited = once(child, "exit");
  for await (const line of createInterface({ input: child.stdout })) {
    const url = !line.startsWith("{") && line.match(/http:\/\/[\w.]+:\d+/)?.[0];
    if (!url) continue;
    child.stdout.resume();
    return { url, close: () => child.kill() && exited };
  }
  throw new Error(`${command} printed no address`);
}
