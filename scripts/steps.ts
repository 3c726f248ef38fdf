import { announce } from "./tools";

type Verdict = boolean | { skipped: string };
export type Steps = Record<string, () => Verdict | Promise<Verdict>>;

async function verdictOf(step: Steps[string]): Promise<Verdict> {
  try {
    return await step();
  } catch (error) {
    console.error(error);
    return false;
  }
}

/** Runs every step, also after one has failed. In CI, a step that is skipped has failed. */
export async function runSteps(steps: Steps, inCi: boolean) {
  const lines: string[] = [];
  let passed = true;
  for (const [name, step] of Object.entries(steps)) {
    announce(name);
    const began = performance.now();
    const verdict = await verdictOf(step);
    const seconds = Math.round((performance.now() - began) / 1000);
    const skipped = typeof verdict === "object";
    const failed = skipped ? inCi : !verdict;
    const word = failed ? "FAILED" : skipped ? "skipped" : "passed";
    lines.push(`${word.padEnd(8)} ${name}${skipped ? `. ${verdict.skipped}` : ` (${seconds} s)`}`);
    passed &&= !failed;
  }
  return { passed, summary: lines.join("\n") };
}

/** As the whole of a script: ends with the summary, and sets the exit code. */
export async function runScript(steps: Steps) {
  const { passed, summary } = await runSteps(steps, process.env.CI === "true");
  console.log(`\n${summary}`);
  process.exitCode = passed ? 0 : 1;
}
