import { expect, test } from "@playwright/test";
import { LOCALES } from "./company";
import { inspect } from "./inspect";

const SMALL = { width: 360, height: 640 };
const ABOVE_KEYBOARD = { width: 360, height: 340 };

// axe is slow, so each look runs only the rules whose answer it can change.
const PLAIN = { viewport: SMALL, colorScheme: "light", fontSize: 16, rules: [] };
const DARK = { viewport: { width: 412, height: 915 }, colorScheme: "dark" };

/** A flow is walked once in each language, and each state is seen in all that language's looks. */
export const LANGUAGES = {
  en: {
    words: LOCALES.en.text.app,
    looks: {
      plain: { rules: undefined },
      "dark-large": { ...DARK, rules: ["color-contrast"] },
      "double-text": { fontSize: 32 },
    },
  },
  hi: { words: LOCALES.hi.text.app, looks: { hindi: {}, "hindi-double": { fontSize: 32 } } },
};

export const LONG = {
  customerName: "Venkatanarasimharajuvaripeta Subramaniam",
  address:
    "Flat 1204, Tower C, Test Lakeside Habitat Phase 2, Basement 3 pillar 117, Varthur Main Road, Bengaluru",
  carMake: "Maruti Suzuki",
  carModel: "Grand Vitara Intelligent Hybrid",
  notes: "Ask the guard for the key. Do not use water inside.",
};

/** Runs in the page. Scrolls the front screen on by most of its height, or at its end back again. */
function scrollOn() {
  const front = document.querySelector("[role=dialog]") ?? document;
  const page = [...front.querySelectorAll("div"), document.scrollingElement].find(
    (box) =>
      (box === document.scrollingElement || getComputedStyle(box).overflowY === "auto") &&
      !box.closest('[aria-hidden="true"]') &&
      box.scrollHeight > box.clientHeight + 20,
  );
  if (!page) return false;
  window.scrolledFrom ??= page.scrollTop;
  const more = page.scrollTop + page.clientHeight < page.scrollHeight - 20;
  page.scrollTop = more ? page.scrollTop + page.clientHeight - 24 : window.scrolledFrom;
  if (!more) delete window.scrolledFrom;
  return more;
}

async function saveScrolledParts(page, name) {
  const folder = process.env.SCREENSHOT_DIR;
  for (let part = 2; folder && (await page.evaluate(scrollOn)); part++) {
    await page.screenshot({ path: `${folder}/${name}_${String(part).padStart(2, "0")}.png` });
  }
}

/** Opens the app in a language, on a phone that can also `inspect` what it shows. */
export async function openInLanguage(language, company, openPhone, options) {
  const { words, looks } = LANGUAGES[language];
  const phone = await openPhone(company, { locale: `${language}-IN`, ...options });
  const { page } = phone;
  const browser = await phone.context.newCDPSession(page);
  const flow = test.info().title.split(" ")[1];
  let states = 0;

  async function wear({ viewport, colorScheme, fontSize }) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await browser.send("Page.setFontSizes", { fontSizes: { standard: fontSize } });
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(drawn)));
  }

  phone.inspect = async (state, among = looks) => {
    states++;
    for (const [name, changes] of Object.entries(among)) {
      const look = { ...PLAIN, ...changes };
      const picture = `${name}-${flow}-${String(states).padStart(2, "0")}-${state}`;
      await wear(look);
      await inspect(page, picture, look);
      await saveScrolledParts(page, picture);
    }
    await wear(PLAIN);
  };

  /** Taps, waits for the words that show that it worked, and inspects the state if it is named. */
  phone.step = async (tap, sign, state) => {
    await phone.tap(tap);
    await phone.sees(sign);
    if (state) await phone.inspect(state);
  };

  /** Sends a form that will be refused, in the room that a keyboard leaves. */
  phone.refusedWhileTyping = async (submit, error, state) => {
    await page.setViewportSize(ABOVE_KEYBOARD);
    await phone.tap(submit);
    await expect(phone.text(error)).toBeInViewport({ ratio: 0.9 });
    await phone.inspect(state, { [`keyboard-${language}`]: { viewport: ABOVE_KEYBOARD } });
  };

  phone.signIn = async (account) => {
    const popup = await phone.openSignIn(words.signIn.button);
    await popup.locator("[name=phone]").fill(account.phone);
    await popup.locator("[name=password]").fill(account.password);
    await popup.locator("[name=password]").press("Enter");
  };
  return phone;
}
