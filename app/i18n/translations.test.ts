import { translationFaults } from "core/testing/translations";
import { expect, test } from "vitest";
import en from "./en.json";
import enStaff from "./en.staff.json";
import hi from "./hi.json";
import hiStaff from "./hi.staff.json";

test("the Hindi has every key and placeholder of the English, and no others", () => {
  expect(translationFaults({ en, enStaff }, { en: hi, enStaff: hiStaff })).toEqual([]);
});
