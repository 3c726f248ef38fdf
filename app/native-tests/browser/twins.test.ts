import { once } from "node:events";
import { createServer } from "node:http";
import { join } from "node:path";
import { chromium } from "@playwright/test";
import { build } from "esbuild";
import sharp from "sharp";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { findChromium, HOW_TO_GET_CHROMIUM } from "../../../scripts/chromium";

const SCRIPTS = {
  "/page.js": ["jpeg", "location", "storage", "tab"]
    .map((name) => `export * from "./${name}.web";`)
    .join(""),
  // Starts expo-sqlite's own pool of files, as its worker does.
  "/pool.js": `import { AccessHandlePoolVFS } from "../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS.js";
    AccessHandlePoolVFS.create("expo-sqlite", {}).then((pool) => postMessage(pool.getCapacity()));`,
};
const GATE = { latitude: 12.97, longitude: 77.59, accuracy: 8 };

async function bundle(contents) {
  const stdin = { contents, resolveDir: join(import.meta.dirname, "../../device") };
  const { outputFiles } = await build({ stdin, bundle: true, write: false, globalName: "device" });
  return outputFiles[0].text;
}

const executablePath = findChromium();
if (!executablePath && !process.env.CI) console.warn(HOW_TO_GET_CHROMIUM);

describe.skipIf(!executablePath && !process.env.CI)("in a browser", () => {
  let browser;
  const server = createServer(async ({ url }, reply) => {
    reply.setHeader("content-type", url in SCRIPTS ? "text/javascript" : "text/html");
    reply.end(url in SCRIPTS ? await bundle(SCRIPTS[url]) : '<script src="/page.js"></script>');
  });

  beforeAll(async () => {
    await once(server.listen(0, "127.0.0.1"), "listening");
    browser = await chromium.launch({ executablePath });
  });

  afterAll(async () => {
    await browser?.close();
    server.close();
  });

  async function visit(context) {
    const page = await context.newPage();
    await page.goto(`http://127.0.0.1:${server.address().port}/`);
    return page;
  }

  async function open(options) {
    const context = await browser.newContext(options);
    onTestFinished(() => context.close());
    await context.clock.install();
    return visit(context);
  }

  test("fixes go on while standing still, and stop while there is no signal", async () => {
    const page = await open({ permissions: ["geolocation"], geolocation: GATE });
    const count = () => page.evaluate("fixes.length");
    await page.evaluate("fixes = []; void device.watchFixes((fix) => fixes.push(fix))");
    await expect.poll(count, { timeout: 30_000 }).toBeGreaterThan(0);
    await page.clock.fastForward("10:00");
    await expect
      .poll(() => page.evaluate("Date.now() - Date.parse(fixes.at(-1).at)"), { timeout: 30_000 })
      .toBeLessThan(60_000);

    await page.context().setGeolocation(null);
    const before = await count();
    await page.clock.runFor("05:00");
    await page.context().setGeolocation({ ...GATE, latitude: 13 });
    await expect.poll(count, { timeout: 30_000 }).toBeGreaterThan(before);
    expect(await page.evaluate(`fixes[${before}].lat`)).toBe(13);
  });

  test("a refusal of location is remembered", async () => {
    const page = await open({ permissions: [] });
    expect(await page.evaluate("device.askForLocation()")).toBe("denied");
    expect(await page.evaluate("device.locationPermission()")).toBe("denied");
  });

  test("a second tab is told to wait, and takes over when the first closes", async () => {
    const first = await open();
    await first.evaluate("device.claimTab(() => {})");
    const second = await visit(first.context());
    await second.evaluate(
      "new Promise((busy) => { claim = device.claimTab(busy).then(() => (claimed = true)) })",
    );
    expect(await second.evaluate("window.claimed")).toBeUndefined();
    await first.close();
    expect(await second.evaluate("claim")).toBe(true);
  });

  test("the database pool has room for more than its own six files, and no more on a reload", async () => {
    const page = await open();
    await page.evaluate("device.prepareStorage()");
    await page.reload();
    await page.evaluate("device.prepareStorage()");
    const capacity =
      "new Promise((done) => (new Worker('/pool.js').onmessage = (e) => done(e.data)))";
    expect(await page.evaluate(capacity)).toBe(12);
  });

  test("a chosen picture becomes upright, 1280 px and without metadata, on white", async () => {
    const page = await open();
    const compress = async (picture) => {
      const bytes = [...(await picture.toBuffer())];
      const file = `new Blob([Uint8Array.from(${JSON.stringify(bytes)})])`;
      const jpeg = await page.evaluate(
        `device.toJpeg({ uri: "", file: ${file} }).then(Array.from)`,
      );
      return sharp(Buffer.from(jpeg));
    };
    const blank = (width, height) =>
      sharp({ create: { width, height, channels: 4, background: "#0000" } });

    const turned = await compress(blank(2000, 1500).withMetadata({ orientation: 6 }).jpeg());
    const { width, height, exif } = await turned.metadata();
    expect([width, height, exif]).toEqual([960, 1280, undefined]);
    const scan = await compress(blank(2, 1).png());
    expect([...(await scan.raw().toBuffer())]).toEqual(Array(6).fill(255));
  });
});
