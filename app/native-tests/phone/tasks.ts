import { atDeath, kill, nativeModule, system } from "./process";

/** Those registered with expo-background-task, which outlive the process. */
export const backgroundTasks = new Map();

const running = new Set();
const finishers = new Map();
let bootedForTask = null;

export const isRunningTask = () => running.size > 0;

export const ExpoTaskManager = nativeModule("ExpoTaskManager", {
  EVENT_NAME: "TaskManager.executeTask",
  isTaskRegisteredAsync: (name) => backgroundTasks.has(name),
  notifyTaskFinishedAsync(_name, { eventId }) {
    finishers.get(eventId)();
    // Expo ends an app that it started for a task as soon as its tasks have returned.
    if (!isRunningTask() && system.process === bootedForTask) kill();
  },
});

export const ExpoBackgroundTask = nativeModule("ExpoBackgroundTask", {
  getStatusAsync: () => 2,
  registerTaskAsync: (name, options) => void backgroundTasks.set(name, options),
  unregisterTaskAsync: (name) => void backgroundTasks.delete(name),
});

/** Starts the app if it is not running. Resolves once the task has returned, or has been killed. */
export function runTask(taskName, news = {}) {
  if (!system.process) {
    system.boot();
    bootedForTask = system.process;
  }
  return new Promise((resolve) => {
    const eventId = finishers.size;
    const finish = () => resolve(running.delete(eventId));
    running.add(eventId);
    finishers.set(eventId, finish);
    atDeath(finish);
    const executionInfo = { taskName, eventId };
    ExpoTaskManager.emit(ExpoTaskManager.EVENT_NAME, { ...news, executionInfo });
  });
}
