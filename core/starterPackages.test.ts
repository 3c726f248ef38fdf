import { expect, test } from "vitest";
import { starterText } from "./starterPackages";

test.each([
  ["Clean the mats", "hi", "मैट साफ़ करें"],
  ["Clean the mats", "en", "Clean the mats"],
  ["Clean the boot", "hi", "Clean the boot"],
  ["constructor", "hi", "constructor"],
])("%j is shown in %s as %j", (text, language, shown) => {
  expect(starterText(text, language)).toBe(shown);
});
