import { randomBytes } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { greyOf, JUDGED_EDGE_PX, judgePhoto } from "core/photo/judge";
import sharp from "sharp";
import { expect, test } from "vitest";
import { cleanPhoto } from "./clean";

const { TEST_DATA_DIR } = process.env;
const DOUBTS = { dark: "dark", covered: "dark", blurred: "blurred" };

const onServer = async (bytes) => (await cleanPhoto({}, bytes, "job")).doubt;

/** Android's scaling: each new pixel is a blend of the four nearest. */
function bilinear({ width, height, luma }, scale) {
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  const source = (at, side) => Math.min((at + 0.5) / scale - 0.5, side - 1.001);
  const blend = (a, b, share) => a + (b - a) * share;
  const scaled = Uint8Array.from({ length: size.width * size.height }, (_, pixel) => {
    const [x, y] = [
      source(pixel % size.width, width),
      source(Math.floor(pixel / size.width), height),
    ];
    const across = (at) => blend(luma[at], luma[at + 1], x % 1);
    const corner = Math.floor(y) * width + Math.floor(x);
    return Math.round(blend(across(corner), across(corner + width), y % 1));
  });
  return { ...size, luma: scaled };
}

/** As a phone shrinks it, by halves. */
async function onPhone(bytes) {
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  let grey = greyOf({ ...info, data });
  const longEdge = () => Math.max(grey.width, grey.height);
  while (longEdge() > JUDGED_EDGE_PX)
    grey = bilinear(grey, Math.max(0.5, JUDGED_EDGE_PX / longEdge()));
  return judgePhoto(grey);
}

test.skipIf(!TEST_DATA_DIR).each([onServer, onPhone])(
  "every dark, covered and blurred photo is caught, with at most two false alarms (%#)",
  async (judge) => {
    const root = join(TEST_DATA_DIR, "photos/quality");
    const files = readdirSync(root, { recursive: true }).filter((file) => file.endsWith(".jpg"));
    const [missed, falseAlarms] = [[], []];
    for (const file of files) {
      const expected = DOUBTS[file.split("/")[0]] ?? null;
      const doubt = await judge(readFileSync(join(root, file)));
      if (doubt !== expected) (expected ? missed : falseAlarms).push(file);
    }
    expect(files.length).toBeGreaterThan(50);
    expect(missed).toEqual([]);
    expect(falseAlarms.length, falseAlarms.join()).toBeLessThanOrEqual(2);
  },
);

const noise = (width, height) =>
  sharp(randomBytes(width * height * 3), { raw: { width, height, channels: 3 } });
const flat = (width, height, background = "grey") =>
  sharp({ create: { width, height, channels: 3, background } });

test("a black or featureless picture is dark, a smeared one blurred, and a crisp one neither", async () => {
  const blocks = await noise(32, 24).resize(1280, 960, { kernel: "nearest" }).png().toBuffer();
  const pictures = [flat(640, 480, "black"), flat(640, 480), flat(1, 1), sharp(blocks).blur(16)];
  const doubts = [];
  for (const picture of pictures) doubts.push(await onServer(await picture.jpeg().toBuffer()));
  expect([...doubts, await onServer(blocks)]).toEqual(["dark", "dark", "dark", "blurred", null]);
});

test("the hash follows the pixels, and not the file", async () => {
  const hashOf = async (image) => (await cleanPhoto({}, await image.toBuffer(), "job")).pixelHash;
  const picture = noise(64, 48);
  const hash = await hashOf(picture.clone().png());
  expect(
    await hashOf(
      picture
        .clone()
        .withExif({ IFD0: { Make: "Other" } })
        .png(),
    ),
  ).toBe(hash);
  expect(await hashOf(picture.clone().webp({ lossless: true }))).toBe(hash);
  expect(await hashOf(picture.clone().flop().png())).not.toBe(hash);
});

test("a 50-megapixel baseline JPEG is taken, and other kinds are refused above 16 from their header", async () => {
  const { jpeg } = await cleanPhoto({}, await flat(8160, 6120).jpeg().toBuffer(), "job");
  expect(await sharp(jpeg).metadata()).toMatchObject({ width: 1280, height: 960 });
  for (const image of [flat(4001, 4000).jpeg({ progressive: true }), flat(4001, 4000).png()]) {
    const header = (await image.toBuffer()).subarray(0, 2000);
    await expect(cleanPhoto({}, header, "id")).rejects.toMatchObject({
      status: 413,
      problem: { code: "photo_pixels", values: { max: 16 } },
    });
  }
});
