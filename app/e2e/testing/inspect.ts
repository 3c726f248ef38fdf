import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

/** Runs in the page. Lists what is too small to tap, too small to read, or off the screen's side. */
function layoutFaults() {
  const inFront = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const nameOf = (element) =>
    element.getAttribute("aria-label") ?? element.textContent.slice(0, 40);
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === "auto" || scrollsSideways(element.parentElement));
  const faults = [];

  const controls =
    "button, a, textarea, input, [role=tab], [role=radio], [role=checkbox], [role=switch]";
  for (const control of [...document.querySelectorAll(controls)].filter(inFront)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5) faults.push(`small target: ${nameOf(control)}`);
  }

  const words = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (words.nextNode()) {
    const holder = words.currentNode.parentElement;
    // A browser draws a string outside Text, but a phone refuses it.
    if (holder.closest("#root") && !holder.closest("[dir=auto], svg, textarea"))
      faults.push(`outside Text: ${nameOf(holder)}`);
    if (!words.currentNode.data.trim() || !inFront(holder) || holder.clientWidth === 1) continue;
    const style = getComputedStyle(holder);
    if (parseFloat(style.fontSize) < 15) faults.push(`small text: ${nameOf(holder)}`);
    const range = new Range();
    range.selectNode(words.currentNode);
    const { left, right } = range.getBoundingClientRect();
    if (
      (left < -1 || right > innerWidth + 1) &&
      !scrollsSideways(holder) &&
      style.textOverflow !== "ellipsis"
    ) {
      faults.push(`off the screen: ${nameOf(holder)}`);
    }
    if (/{{|^[a-z]+\.[a-zA-Z_.]+$/.test(words.currentNode.data))
      faults.push(`untranslated: ${nameOf(holder)}`);
  }
  return faults;
}

/** What axe finds serious, by all its rules or by those named. */
async function accessFaults(page, rules) {
  if (rules?.length === 0) return [];
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ["violations"] });
  const { violations } = await (rules ? axe.withRules(rules) : axe).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
}

/** Checks what is on screen, and saves a picture of it when SCREENSHOT_DIR is set. */
export async function inspect(page, name, { rules } = {}) {
  await expect(
    page.locator('[role=progressbar]:visible:not([aria-hidden="true"] *, [aria-busy="true"] *)'),
  ).toHaveCount(0);
  // axe passes over the contrast of whatever is marked disabled.
  await expect(page.locator("body[aria-disabled]")).toHaveCount(0);
  const folder = process.env.SCREENSHOT_DIR;
  if (folder) await page.screenshot({ path: `${folder}/${name}.png` });
  expect.soft(await accessFaults(page, rules), name).toEqual([]);
  // What measures itself, such as a map, is drawn again a moment after the window changes.
  const settled = expect.configure({ soft: true, timeout: 5000 });
  await settled.poll(() => page.evaluate(layoutFaults), name).toEqual([]);
}
