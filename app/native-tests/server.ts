import { fork } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { join } from "node:path";

export const GATE = { lat: 12.9716, lng: 77.5946 };

let child;

async function answer() {
  const [{ value, error }] = await once(child, "message");
  if (error) throw new Error(error);
  return value;
}

/** Runs one of the commands in `company.mts`. */
export function company(name, ...details) {
  child.send({ nowMs: Date.now(), name, details });
  return answer();
}

/** Resolves to its address. */
export function startServer() {
  child = fork(join(__dirname, "company.mts"), { execArgv: ["--import=tsx"] });
  child.on("exit", (code) => code && child.emit("error", new Error("The server has stopped")));
  return answer();
}

export const stopServer = () => child.kill();

/** Fills in the hosted page, and gives the address that it redirects to. */
export async function fillInSignIn(address, { phone, password }) {
  const { origin, searchParams } = new URL(address);
  const form = { ...Object.fromEntries(searchParams), phone, password, intent: "sign-in" };
  const headers = { "content-type": "application/x-www-form-urlencoded", now: Date.now() };
  const post = request(`${origin}/auth/authorize`, { method: "POST", headers, agent: false });
  const [reply] = await once(post.end(String(new URLSearchParams(form))), "response");
  return reply.resume().headers.location;
}
