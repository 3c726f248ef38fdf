import type { JobEvent } from "core/job/events";
import { i18n } from "i18n";
import type { JobView, OutboxState, WaitingEvent } from "outbox/types";

export type SendState = WaitingEvent["state"] | "sent";

const WORST_FIRST = ["retry", "sending", "waiting"] as const;

/** Where the events that `matches` picks stand, taken together. */
export function sendState(view: JobView, matches: (event: JobEvent) => boolean): SendState {
  const waiting = view.waiting.filter(({ event }) => matches(event));
  return WORST_FIRST.find((worst) => waiting.some(({ state }) => state === worst)) ?? "sent";
}

export const sendStateOf = (view: JobView, id: string): SendState =>
  sendState(view, (event) => event.id === id);

/** Finished on the phone, and not yet on the server. */
export const isDoneUnsent = (view: JobView): boolean =>
  sendState(view, ({ type }) => type === "complete") !== "sent";

export function describeUnsent({ photos, steps }: OutboxState["unsent"]): string {
  const parts = [
    photos > 0 && i18n.t("send.photos", { count: photos }),
    steps > 0 && i18n.t("send.steps", { count: steps }),
  ];
  return i18n.t("send.unsent", { what: parts.filter(Boolean).join(", ") });
}
