import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { describeReplies, REPLIES_FILE } from "./replies";

test("the replies in the OpenAPI description are those of the handlers' types", () => {
  const written = JSON.parse(readFileSync(REPLIES_FILE));
  expect(written, "Run: npx tsx scripts/writeReplies.ts").toEqual(describeReplies());
}, 300_000);
