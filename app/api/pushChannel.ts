import type { Message } from "core/api/message";
import { SECOND_MS } from "core/time";
import pLimit from "p-limit";

export interface PushChannel {
  /** Resolves to the token that goes to the partner's `pushToken`. */
  register(): Promise<string>;
  /** Returns a function that stops listening. A handler is awaited, so that it ends before a background task does. */
  onMessage(handler: (message: Message) => unknown): () => void;
  unregister(): void;
}

export interface PollingChannel extends PushChannel {
  checkNow(): Promise<void>;
  /** For a background task, since timers stand still while the screen is off. */
  checkIfDue(): Promise<void>;
}

interface Polling {
  token: string;
  /** Resolves to the urgent messages that it has not given before. */
  poll(): Promise<Message[]>;
  /** On the phone's clock. Android may start the app afresh for each fix. */
  lastPolledMs: number;
}

const POLL_MS = 30 * SECOND_MS;

/** Push with no vendor: a poll every 30 s. */
export function createPollingChannel({ token, poll, lastPolledMs }: Polling): PollingChannel {
  const handlers = new Set<(message: Message) => unknown>();
  const inTurn = pLimit(1);
  let polledMs = lastPolledMs;
  let latest = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRegistered = false;

  /** A clock that was set back makes the poll due at once. */
  const dueInMs = () => (Date.now() < polledMs ? 0 : Math.max(0, polledMs + POLL_MS - Date.now()));

  async function check() {
    polledMs = Date.now();
    for (const message of await poll()) {
      await Promise.all([...handlers].map((handler) => handler(message)));
    }
  }

  function checkNow() {
    // One that has not begun yet serves every caller. One that fails is followed by the next.
    if (isRegistered && inTurn.pendingCount === 0) latest = inTurn(check).catch(() => {});
    return latest;
  }

  const checkIfDue = () => (dueInMs() === 0 && inTurn.activeCount === 0 ? checkNow() : latest);

  function keepChecking() {
    if (isRegistered) timer = setTimeout(() => void checkIfDue().then(keepChecking), dueInMs());
  }

  return {
    checkNow,
    checkIfDue,
    async register() {
      isRegistered = true;
      keepChecking();
      return token;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister() {
      isRegistered = false;
      clearTimeout(timer);
    },
  };
}
