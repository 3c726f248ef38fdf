import { useFocusEffect } from "@react-navigation/native";
import { MINUTE_MS, SECOND_MS } from "core/time";
import { useJobs } from "hooks/useOutbox";
import { useCallback, useState } from "react";
import { recentPlace, usePosition } from "state/position";
import { serverNow } from "state/session";
import { shallow } from "zustand/shallow";

const LOOK_EVERY_MS = 5 * SECOND_MS;

const thisMoment = () => ({
  nowMs: Math.floor(serverNow() / MINUTE_MS) * MINUTE_MS,
  from: recentPlace(),
});

/**
 * All that the day's order depends on. Every screen takes it from here, so they all agree. It
 * stands still under another screen, where a list would be laid out again for nobody.
 */
export function useDay() {
  const views = useJobs();
  const [moment, setMoment] = useState(thisMoment);
  useFocusEffect(
    useCallback(() => {
      function update() {
        const next = thisMoment();
        setMoment((old) => (old.nowMs === next.nowMs && shallow(old.from, next.from) ? old : next));
      }
      update();
      const timer = setInterval(update, LOOK_EVERY_MS);
      const stop = usePosition.subscribe(update);
      return () => {
        clearInterval(timer);
        stop();
      };
    }, []),
  );
  return { views, jobs: views.map(({ job }) => job), ...moment };
}
