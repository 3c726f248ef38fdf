import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { onTestFinished } from "vitest";
import { CLI } from "../../scripts/tools";
import { harnessOf } from "./harness";

/** Runs the command, with only these settings. `under` is a program that starts it. */
export function run(args, env, { input = "", command = CLI, under = [], cwd } = {}) {
  const [program, ...rest] = [...under, process.execPath, command, ...args];
  const child = spawn(program, rest, {
    cwd,
    env: { PATH: process.env.PATH, PORT: "0", ...env },
  });
  onTestFinished(() => void child.kill("SIGKILL"));
  child.stdin.end(input);
  const ended = Promise.all([once(child, "exit"), text(child.stderr)]).then(([[code], errors]) => ({
    code,
    errors,
  }));
  // Read to the end, since a server whose log is not read would stop at a full pipe.
  const opened = new Promise((resolve) =>
    createInterface(child.stdout).on("line", (line) => {
      if (line.startsWith("Open ")) resolve(line.slice("Open ".length));
    }),
  );
  const address = () =>
    Promise.race([opened, ended.then(({ errors }) => Promise.reject(new Error(errors)))]);
  return { child, ended, address };
}

/** Runs `serve` or `demo`, and gives those of the harness's helpers that need only HTTP. */
export async function serverProcess(command, env, options) {
  const running = run([command], env, options);
  const { origin } = new URL(await running.address());
  async function inject({ method, url, payload, headers }) {
    const reply = await fetch(origin + url, { method, headers, body: payload, redirect: "manual" });
    const rawPayload = Buffer.from(await reply.arrayBuffer());
    return {
      statusCode: reply.status,
      headers: Object.fromEntries(reply.headers),
      rawPayload,
      body: rawPayload.toString(),
      json: () => JSON.parse(rawPayload),
    };
  }
  return { ...running, ...harnessOf({ app: { inject }, ctx: Date, origin: () => origin }, Date) };
}

export const settingsFor = ({ dataDir, databaseUrl }) => ({
  DATA_DIR: dataDir,
  DATABASE_URL: databaseUrl,
});
