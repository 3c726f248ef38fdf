import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { withDeadline } from "./deadline";

const TASK = "send-work";

/**
 * Android waits this long, and then for a network. Its 15-minute minimum is for periodic work,
 * which the library does not use from Android 8. iOS picks its own moment.
 */
const DELAY_MINUTES = 1;

/** Call it as the bundle loads: the system may start the app for this task alone, with no screen. */
export function onBackgroundTurn(send: () => Promise<void>): void {
  defineTask(TASK, async () => {
    await send();
    return BackgroundTaskResult.Success;
  });
}

/** While wanted, the system wakes the app whenever there is a network, also after a restart. */
export const setBackgroundSending = (wanted: boolean): Promise<void> =>
  withDeadline(
    wanted
      ? registerTaskAsync(TASK, { minimumInterval: DELAY_MINUTES })
      : unregisterTaskAsync(TASK),
  );
