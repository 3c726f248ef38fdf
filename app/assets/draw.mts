// Draws every icon from mark.svg. Run it after changing the mark: npx tsx app/assets/draw.mts
import { join } from "node:path";
import sharp from "sharp";

const GREEN = "#087A25";
const CLEAR = "#00000000";

/** `share` is how much of the picture's width the mark takes. */
const PICTURES = [
  { file: "icon.png", size: 1024, share: 0.66, ground: GREEN },
  // Android may cut away all but a circle of 61% of the width.
  { file: "adaptive-icon.png", size: 1024, share: 0.48, ground: CLEAR },
  { file: "splash.png", size: 768, share: 0.66, ground: CLEAR },
  { file: "notification-icon.png", size: 96, share: 1, ground: CLEAR },
  { file: "favicon.png", size: 48, share: 0.84, ground: GREEN },
  { file: "../public/icon.png", size: 512, share: 0.62, ground: GREEN },
];

const here = (file: string) => join(import.meta.dirname, file);

for (const { file, size, share, ground } of PICTURES) {
  const mark = await sharp(here("mark.svg"))
    .resize(Math.round(size * share))
    .toBuffer();
  await sharp({ create: { width: size, height: size, channels: 4, background: ground } })
    .composite([{ input: mark }])
    .png({ palette: true })
    .toFile(here(file));
}
