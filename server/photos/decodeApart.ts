import { spawn } from "node:child_process";
import { once } from "node:events";
import { buffer } from "node:stream/consumers";
import { deserialize } from "node:v8";
import { SECOND_MS } from "core/time";
import { programArguments } from "../program";
import { refusal } from "../refusal";
import type { CleanPhoto } from "./decode";

const TIME_LIMIT_MS = 60 * SECOND_MS;

/**
 * Decodes in a process of its own, which ends if the sender hangs up. The allocator keeps much of
 * what a large image took, so a few of them would grow the server by hundreds of MB for good.
 */
export async function decodeApart(bytes: Buffer, edgePx: number, signal?: AbortSignal) {
  const program = programArguments(import.meta.url, "decoderProcess");
  const decoder = spawn(process.execPath, [...program, String(edgePx)], {
    env: {},
    stdio: ["pipe", "pipe", "inherit"],
    timeout: TIME_LIMIT_MS,
    killSignal: "SIGKILL",
  });
  signal?.addEventListener("abort", () => decoder.kill("SIGKILL"), { once: true });
  // If it ends before it has taken everything, how it ended says why.
  decoder.stdin.on("error", () => {}).end(bytes);
  const [output] = await Promise.all([buffer(decoder.stdout), once(decoder, "exit")]);
  if (decoder.signalCode) throw refusal(503, "server_busy");
  if (decoder.exitCode !== 0) throw new Error("The image decoder failed.");
  return deserialize(output) as CleanPhoto | null;
}
