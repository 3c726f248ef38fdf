import { availableParallelism } from "node:os";
import { refusal } from "../refusal";

/** Whose request an image is for. The signal aborts when they hang up. */
export interface Caller {
  id: string;
  signal: AbortSignal;
}

/** Waiting or being decoded. */
const PIXELS_AN_ACCOUNT = 200_000_000;

interface Turn {
  caller?: Caller;
  pixels: number;
  /** It can take over 100 MB to decode, so one is done at a time. */
  isLarge: boolean;
  /** Goes before all that are not. */
  isUrgent: boolean;
}

/** Lets so many work at once. One who hangs up while waiting leaves the line. */
function lane(atOnce: number) {
  const [urgent, other] = [new Set<() => void>(), new Set<() => void>()];
  let working = 0;

  function admitNext() {
    const [admit] = urgent.size > 0 ? urgent : other;
    if (working < atOnce) admit?.();
  }

  const admitted = ({ caller, isUrgent }: Turn) =>
    new Promise<void>((resolve, reject) => {
      const line = isUrgent ? urgent : other;
      function admit() {
        line.delete(admit);
        working++;
        resolve();
      }
      function leave() {
        if (line.delete(admit)) reject(refusal(503, "server_busy"));
      }
      line.add(admit);
      if (caller?.signal.aborted) leave();
      caller?.signal.addEventListener("abort", leave, { once: true });
      admitNext();
    });

  return async <Result>(turn: Turn, work: () => Promise<Result>) => {
    await admitted(turn);
    try {
      return await work();
    } finally {
      working--;
      admitNext();
    }
  };
}

// The lanes are the process's, as are the cores and the memory that they guard. Other calls keep
// half the cores, and one of the pool's four threads for files and passwords.
const smallImages = lane(Math.min(2, Math.ceil(availableParallelism() / 2)));
const largeImages = lane(1);
const pixelsHeld = new Map<string | undefined, number>();

function hold(accountId: string | undefined, pixels: number) {
  const held = (pixelsHeld.get(accountId) ?? 0) + pixels;
  if (held > 0) pixelsHeld.set(accountId, held);
  else pixelsHeld.delete(accountId);
}

/** Runs work on an image in its turn. No large image holds up a small one. */
export async function inTurn<Result>(turn: Turn, work: () => Promise<Result>): Promise<Result> {
  const { caller, pixels } = turn;
  if (caller && (pixelsHeld.get(caller.id) ?? 0) + pixels > PIXELS_AN_ACCOUNT) {
    throw refusal(503, "server_busy");
  }
  hold(caller?.id, pixels);
  try {
    return await (turn.isLarge ? largeImages : smallImages)(turn, work);
  } finally {
    hold(caller?.id, -pixels);
  }
}
