import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "vitest";

const folder = process.env.TEST_DATA_DIR;

/** A test on public data that the project does not hold. It is given the file's text. */
export function testWithData(name, file, run) {
  test(name, ({ skip }) => {
    skip(!folder, `set TEST_DATA_DIR to a folder that holds ${file}`);
    return run(readFileSync(join(folder, file), "utf8"));
  });
}

/** The rows below the heading, each as a list of cells. */
export const rowsOf = (text, separator) =>
  text
    .split(/\r?\n/)
    .slice(1)
    .filter(Boolean)
    .map((line) => line.split(separator));
