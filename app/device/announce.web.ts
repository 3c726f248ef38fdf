import type * as Native from "./announce";

const KEPT_MS = 1000;

const region = document.body.appendChild(document.createElement("div"));
region.ariaLive = "polite";
region.style.cssText =
  "position: fixed; top: 0; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%)";

export const announce: typeof Native.announce = (text) => {
  const line = document.createTextNode(text);
  region.replaceChildren(line);
  setTimeout(() => line.remove(), KEPT_MS);
};
