import type { Message, MessagePage } from "core/api/message";
import { SECOND_MS } from "core/time";

export interface PushChannel {
  /** Resolves to the token that goes to the partner's `pushToken`. */
  register(): Promise<string>;
  /** Returns a function that stops listening. */
  onMessage(handler: (message: Message) => void): () => void;
  unregister(): void;
}

const POLL_MS = 30 * SECOND_MS;

/** Push with no vendor. `poll` reads the unread urgent messages, at once and then every 30 s. */
export function createPollingChannel(
  token: string,
  poll: () => Promise<MessagePage>,
): PushChannel & { checkNow(): Promise<void> } {
  const handlers = new Set<(message: Message) => void>();
  const delivered = new Set<string>();
  let timer: ReturnType<typeof setInterval> | undefined;

  async function checkNow() {
    // A poll that fails is simply followed by the next.
    const page = await poll().catch(() => null);
    for (const message of page?.items ?? []) {
      if (delivered.has(message.id)) continue;
      delivered.add(message.id);
      handlers.forEach((handler) => handler(message));
    }
  }

  return {
    checkNow,
    async register() {
      timer ??= setInterval(() => void checkNow(), POLL_MS);
      await checkNow();
      return token;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
