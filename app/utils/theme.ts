import { createContext, use } from "react";

const light = {
  ground: "#FFFFFF",
  card: "#F1F4F9",
  line: "#C9D1E0",
  text: "#17203A",
  quiet: "#4A5573",
  action: "#087A25",
  onAction: "#FFFFFF",
  good: { ink: "#065F1D", fill: "#D5F6DD" },
  warn: { ink: "#6B4400", fill: "#FFEFC2" },
  bad: { ink: "#A31D15", fill: "#FDE5E2" },
  plain: { ink: "#17203A", fill: "#E1E7F1" },
};

const dark: typeof light = {
  ground: "#0B1230",
  card: "#1A2347",
  line: "#3C4873",
  text: "#FFFFFF",
  quiet: "#B6BFD9",
  action: "#4ADE80",
  onAction: "#0B1230",
  good: { ink: "#7DF0A6", fill: "#103B2E" },
  warn: { ink: "#FFD978", fill: "#3D3010" },
  bad: { ink: "#FFB4AB", fill: "#4A1A22" },
  plain: { ink: "#FFFFFF", fill: "#2B3763" },
};

export const PALETTES = { light, dark };

/** Colours that stay the same in light and dark: a plate, the offline strip, and what lies on a photo. */
export const FIXED = { white: light.ground, ink: light.text, black: "#000000", scrim: "#000000B3" };

export type Tone = "good" | "warn" | "bad" | "plain";

export const SIZE = {
  gutter: 16,
  corner: 16,
  target: 48,
  button: 56,
  row: 72,
  page: 760,
  widePage: 1400,
  /** The window's width from which staff's lists are tables. */
  wideFrom: 900,
} as const;

export const PaletteContext = createContext(light);

export const usePalette = () => use(PaletteContext);
