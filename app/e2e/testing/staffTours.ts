import { HOME, LOCALES, shifted } from "./company";
import { DESK } from "./desk";
import { test } from "./fixtures";
import { openInLanguage } from "./looks";

// axe is slow, so it runs whole only once in each language.
const ALL_RULES = { rules: undefined };
const LOOKS = {
  en: {
    plain: ALL_RULES,
    desk: { viewport: DESK },
    "dark-double": { fontSize: 32, colorScheme: "dark", rules: ["color-contrast"] },
  },
  hi: { hindi: {}, "hindi-double": { fontSize: 32, ...ALL_RULES } },
};

export const NAME = "Thiruvananthapuram Lakshminarayanan Iyer";
export const FAR = shifted(HOME, 700, 0);

/** Matches a sentence, whatever values are put into it. */
export const like = (sentence) =>
  new RegExp(sentence.replace(/[.?()]/g, "\\$&").replace(/{{\w+}}/g, ".+"));

/** `describe` is given `tour` and the texts, once for each language. */
export function inEachLanguage(describe) {
  for (const [language, looks] of Object.entries(LOOKS)) {
    function tour(screens, prepare, walk) {
      test(`the ${screens} screens of staff are legible and accessible: ${language}`, async ({
        company,
        openPhone,
      }) => {
        test.slow();
        const records = await prepare(company);
        const desk = await openInLanguage(language, company, openPhone);
        await desk.signIn(await company.staff());
        await desk.page.getByRole("tablist").waitFor();
        desk.shows = async (sign, state) => {
          await desk.sees(sign);
          await desk.inspect(`staff-${state}`, looks);
        };
        desk.opens = async (button, sign, state) => {
          await desk.tap(button);
          await desk.shows(sign, state);
        };
        desk.visit = (path) => desk.page.goto(`${company.url}/app/${path}`);
        await walk(desk, records);
      });
    }

    describe(tour, LOCALES[language].text);
  }
}
