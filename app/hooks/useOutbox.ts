import { useNavigation } from "@react-navigation/native";
import type { JobView, OutboxState } from "outbox/types";
import { useCallback, useSyncExternalStore } from "react";
import { useSession } from "state/session";

/** What staff see, and what a screen sees for the instant between sign-out and its removal. */
const NOTHING: OutboxState = {
  jobs: [],
  loaded: false,
  refreshFailed: false,
  unsent: { jobs: 0, photos: 0, steps: 0 },
  unsentOther: false,
  dutyStartAt: null,
  dutyChanges: [],
  tracking: null,
  timedOut: null,
  dutyEndedBy: null,
  lastPingAt: null,
  lastSentPingAt: null,
  lastFix: null,
  awaitingGps: 0,
  confirmed: null,
  kept: {},
  readMessageIds: [],
  unsentReads: [],
};

/**
 * `pick` must give a part of the state, or a plain value, and not a new object. A screen that is
 * under another is not drawn again until it returns, which keeps each tap quick on a cheap phone.
 */
export function useOutbox<Part>(pick: (state: OutboxState) => Part): Part {
  const outbox = useSession((session) => session.account?.outbox);
  const screen = useNavigation();
  const subscribe = useCallback(
    (redraw: () => void) => {
      const stops = [
        outbox?.subscribe(() => screen.isFocused() && redraw()),
        screen.addListener("focus", redraw),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [outbox, screen],
  );
  return useSyncExternalStore(subscribe, () => pick(outbox?.getState() ?? NOTHING));
}

export const findJob = (state: OutboxState, assignmentId?: string): JobView | undefined =>
  state.jobs.find(({ job }) => job.assignmentId === assignmentId);

export const useJob = (assignmentId?: string) => useOutbox((state) => findJob(state, assignmentId));

export const useJobs = () => useOutbox((state) => state.jobs);

export const useOnDuty = () => useOutbox((state) => state.dutyStartAt !== null);
