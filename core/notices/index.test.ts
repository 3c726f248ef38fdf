import { createHash } from "node:crypto";
import { createInstance } from "i18next";
import { describe, expect, test, vi } from "vitest";
import { LANGUAGES } from "../language";
import { LOCALES } from "../locales/index";
import { textsOf } from "../testing/translations";
import { DATA_KINDS } from "./dataKinds";
import { composeNotice, NOTICE_IDS, NOTICE_VERSION, UNNAMED_OPERATOR } from "./index";

const OPERATOR = { name: "Sample & Co", contact: "help@example.com", pingRetentionDays: 90 };

function noticesIn(lng, operator, compose = composeNotice) {
  const i18n = createInstance({
    lng,
    resources: { [lng]: { translation: LOCALES[lng].text.notices } },
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: (key) => `{{missing ${key}}}`,
    initAsync: false,
  });
  i18n.init();
  return NOTICE_IDS.map((id) => compose(id, operator, i18n.t));
}

const wordsOf = (notices) =>
  textsOf(notices)
    .filter(([key]) => !key.endsWith(".id"))
    .map(([, text]) => text)
    .join("\n");

describe.each(LANGUAGES)("in %s", (language) => {
  test.each([OPERATOR, UNNAMED_OPERATOR])("nothing is left unfilled for $name", (operator) => {
    const words = wordsOf(noticesIn(language, operator));
    expect(words).not.toMatch(/[{}]|undefined|null|NaN|^$| {2}| [.,।]/m);
    expect(words).toContain(operator.name ?? LOCALES[language].text.notices.unnamedOperator);
    expect(words).toContain(operator.contact ?? LOCALES[language].text.notices.noContact);
    expect(words).toContain(`${operator.pingRetentionDays} `);
  });

  test("no figure is written into the text, where it could part from the rule", () => {
    expect(
      textsOf(LOCALES[language].text.notices).filter(([, text]) => /\p{Nd}/u.test(text)),
    ).toEqual([]);
  });

  test("each kind of data is explained once", () => {
    const sections = noticesIn(language, OPERATOR).flatMap((notice) => notice.sections);
    expect(sections.flatMap(({ kinds }) => kinds.map(({ id }) => id))).toEqual(DATA_KINDS);
  });
});

test("with no operator named, every English line still begins with a capital or a figure", () => {
  expect(wordsOf(noticesIn("en", UNNAMED_OPERATOR))).not.toMatch(/(^|\. )[a-z]/m);
});

test("the notices say that a partner is no employee, and that data is never sold", () => {
  const [provider, dataUse] = noticesIn("en", OPERATOR);
  expect(provider.point).toContain("independent service provider, not an employee");
  expect(dataUse.point).toContain("never sold and never used for advertising");
});

test("the statement says how long the server keeps photos, as the operator has set it", () => {
  expect(wordsOf(noticesIn("en", OPERATOR))).toContain("with no end date");
  const limited = wordsOf(noticesIn("en", { ...OPERATOR, photoRetentionDays: 120 }));
  expect(limited).toContain("keeps them for 120 days");
  expect(limited).not.toContain("with no end date");
});

test("the figures follow the rules' thresholds", async () => {
  vi.resetModules();
  vi.doMock("../job/thresholds", async (original) => ({
    ...(await original()),
    GPS_GAP_MAX_MS: 3 * 3_600_000,
    DEDUCTION_DAYS: 11,
    SENT_WORK_DAYS: 6,
    MIN_PHOTOS: 4,
    ON_SITE_M: 333,
    ARRIVAL_ACCURACY_M: 44,
    MIN_JOB_MS: 17 * 60_000,
    CANCELLATION_NOTICE: { count: 5, days: 9 },
  }));
  vi.doMock("../duty", async (original) => ({
    ...(await original()),
    PING_INTERVAL_MS: 45_000,
    TRACKING_MAX_MS: 8 * 3_600_000,
  }));
  const words = wordsOf(noticesIn("en", OPERATOR, (await import("./index")).composeNotice));
  const figures = [
    "4 photos",
    "than 333 m",
    "to 44 m",
    "17 minutes",
    "5 times in 9 days",
    "45 seconds",
    "8 hours",
    "within 3 hours",
    "deduct for 11 days",
    "6 days after the job",
  ];
  expect(figures.filter((figure) => !words.includes(figure))).toEqual([]);
});

// An application records the version that its partner read. When this fails, raise NOTICE_VERSION
// and add a line. A line that has been released never changes.
const WORDING_BY_VERSION = {
  1: "f5ae4c2996cdc437",
  2: "dc9a73e790fe4116",
};

test("a change of wording or of a figure comes with a new version", () => {
  const words = LANGUAGES.map((language) => wordsOf(noticesIn(language, UNNAMED_OPERATOR)));
  const hash = createHash("sha256").update(words.join("\n")).digest("hex").slice(0, 16);
  expect(hash).toBe(WORDING_BY_VERSION[NOTICE_VERSION]);
});
