import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { describeReplies, REPLIES_FILE } from "./replies";

const written = JSON.parse(readFileSync(REPLIES_FILE));

test("no handler leaves the type of its reply unknown", () => {
  const untyped = Object.entries(written.replies).filter(([, reply]) => !Object.keys(reply).length);
  expect(untyped).toEqual([]);
});

test("the replies in the OpenAPI description are those of the handlers' types", () => {
  expect(written, "Run: npx tsx scripts/writeReplies.ts").toEqual(describeReplies());
}, 300_000);
