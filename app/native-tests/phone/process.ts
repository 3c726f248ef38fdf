// The app's process, which the system may pause or kill, and the phone's clock.

let nowMs = 0;

/** It stands still until it is moved. */
export const clock = {
  set(ms) {
    nowMs = ms;
    Date.now = () => nowMs;
  },
};

/** Timers on that clock, which fire when `fireDue` is called. */
function createTimers() {
  const waiting = new Map();
  let made = 0;
  function add(run, ms = 0, everyMs) {
    waiting.set((made += 1), { run, dueMs: Date.now() + Math.max(ms, 0), everyMs });
    return made;
  }
  const clear = (id) => void waiting.delete(id);
  return {
    globals: {
      setTimeout: (run, ms) => add(run, ms),
      setInterval: (run, ms) => add(run, ms, ms),
      clearTimeout: clear,
      clearInterval: clear,
    },
    /** Gives whether any was due. */
    fireDue() {
      const due = [];
      waiting.forEach((timer, id) => timer.dueMs <= Date.now() && due.push(id));
      for (const id of due) {
        const timer = waiting.get(id);
        if (timer?.everyMs) timer.dueMs = Date.now() + timer.everyMs;
        else clear(id);
        timer?.run();
      }
      return due.length > 0;
    },
  };
}

/** Native code's timers, which nothing pauses. */
export const systemTimers = createTimers();

const newProcess = () => ({ timers: createTimers(), cleanUps: [] });

export const system = {
  /** Null while the app is not running. */
  process: newProcess(),
  /** Starts the app with no screen, for a task. */
  boot: () => {},
  /** The process is killed during the native call that brings this to zero. */
  callsToLive: Infinity,
  callsInFlight: 0,
  onAnswer: () => {},
};

export const startProcess = () => (system.process = newProcess());

/** Its timers never fire and its native calls never answer, so none of its code runs again. */
export function kill() {
  const cleanUps = system.process?.cleanUps ?? [];
  Object.assign(system, { process: null, callsToLive: Infinity });
  cleanUps.forEach((cleanUp) => cleanUp());
}

export const atDeath = (cleanUp) => system.process?.cleanUps.push(cleanUp);

/** What a native function returns when the system drops its promise. */
export const DROPPED = Symbol("dropped");

/** Runs a function as native code: apart from its caller, who may be dead by the time it answers. */
export const native = (run) =>
  function (...details) {
    const caller = system.process;
    if (!caller) return new Promise(() => {});
    system.callsInFlight += 1;
    const outcome = (async () => run.apply(this, details))();
    return new Promise((resolve, reject) => {
      const answer = (settle) => (value) =>
        setImmediate(() => {
          system.callsInFlight -= 1;
          system.onAnswer();
          if (system.process === caller && (system.callsToLive -= 1) <= 0) kill();
          if (system.process === caller && value !== DROPPED) settle(value);
        });
      outcome.then(answer(resolve), answer(reject));
    });
  };

/** Makes each `…Async` member of a module, or of a prototype, a native call. */
export function withNativeCalls(members) {
  for (const name of Object.getOwnPropertyNames(members)) {
    if (name.endsWith("Async")) members[name] = native(members[name]);
  }
  return members;
}

/** A module that can send events. */
export function nativeModule(name, members) {
  const module = new globalThis.expo.NativeModule();
  return Object.assign(module, { __expo_module_name__: name }, withNativeCalls(members));
}
