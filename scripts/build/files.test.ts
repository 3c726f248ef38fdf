import { mkdirSync, mkdtempSync, renameSync, rmSync, utimesSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { filesIn, fingerprint } from "./files";

test("a fingerprint follows names, content and settings, and not dates or skipped files", () => {
  const root = mkdtempSync(join(tmpdir(), "sources-"));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const file = join(root, "app/screens/a.ts");
  const now = (settings = {}) => fingerprint(root, filesIn(root, ["app"], /\.test\.ts$/), settings);
  mkdirSync(join(root, "app/screens"), { recursive: true });
  writeFileSync(file, "one");
  const first = now();

  utimesSync(file, 1, 1);
  writeFileSync(join(root, "app/a.test.ts"), "test");
  expect(now()).toBe(first);

  const changes = [first, now({ key: "set" })];
  writeFileSync(file, "two");
  changes.push(now());
  renameSync(file, join(root, "app/screens/b.ts"));
  expect(new Set([...changes, now()]).size).toBe(4);
});
