import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { isProblem, type Problem } from "core/problem";
import { SHEET_LIMITS } from "core/sheet";
import { SECOND_MS } from "core/time";
import { programArguments } from "../program";
import { againstRule, Refusal } from "../refusal";
import type { Table } from "./table";

/**
 * Reads in a process with limits on its memory and time. A workbook of 5 KB with one far-off cell
 * exhausts the library's memory, and that would end the server even from a worker thread.
 */
export async function readTable(bytes: Buffer): Promise<Table> {
  const heap = `--max-old-space-size=${SHEET_LIMITS.readerMegabytes}`;
  const program = programArguments(import.meta.url, "readerProcess");
  const reader = spawn(process.execPath, [heap, ...program], {
    env: {},
    timeout: SHEET_LIMITS.readerSeconds * SECOND_MS,
    killSignal: "SIGKILL",
  });
  // If it ends before it has taken everything, how it ended says why.
  reader.stdin.on("error", () => {}).end(bytes);
  const [output, errors] = await Promise.all([
    text(reader.stdout),
    text(reader.stderr),
    once(reader, "exit"),
  ]);
  if (reader.signalCode || errors.includes("out of memory")) throw againstRule("sheet_expands");
  if (reader.exitCode !== 0) throw new Error(`The sheet reader failed: ${errors}`);
  const answer = JSON.parse(output) as Table | Problem;
  if (isProblem(answer)) throw new Refusal(422, answer);
  return answer;
}
