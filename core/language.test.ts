import { expect, test } from "vitest";
import { pickLanguage } from "./language";

test.each([
  [["hi-IN", "en"], "hi"],
  [["kn-IN", "HI"], "hi"],
  [["en-IN", "hi"], "en"],
  [["hil"], "en"],
  [[], "en"],
])("someone who wants %j gets %s", (wanted, language) => {
  expect(pickLanguage(wanted)).toBe(language);
});
