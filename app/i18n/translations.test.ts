import { LANGUAGES } from "core/language";
import { translationFaults } from "core/testing/translations";
import { expect, test } from "vitest";

const textIn = async (language) => (await import(`./native/${language}.json`)).default;

test.for(LANGUAGES)(
  "%s has every permission text of the English, and no others",
  async (language) => {
    expect(translationFaults(await textIn("en"), await textIn(language))).toEqual([]);
  },
);
