import type * as Native from "./toast";

const SHOWN_MS = 3500;

// A live region is read out only if it was on the page before its text.
const region = document.body.appendChild(document.createElement("div"));
region.role = "status";
// At the top, where it hides no button and no question.
region.style.cssText = `position: fixed; inset: calc(8px + env(safe-area-inset-top)) 16px auto;
  z-index: 10000; display: flex; justify-content: center; pointer-events: none`;

export const showToast: typeof Native.showToast = (text) => {
  const toast = document.createElement("div");
  toast.textContent = text;
  // Like a phone's toast, it takes the system's colours, reversed.
  toast.style.cssText = `color-scheme: light dark; background: CanvasText; color: Canvas;
    max-width: 420px; padding: 12px 20px; border-radius: 24px; text-align: center;
    overflow-wrap: anywhere; font: 15px/22px Montserrat-Medium, system-ui, sans-serif`;
  region.replaceChildren(toast);
  setTimeout(() => toast.remove(), SHOWN_MS);
};
