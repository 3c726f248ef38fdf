import { captureException, type ErrorEvent, init, type StackFrame } from "@sentry/react-native";

const OUR_CODE = /\.(bundle|jsbundle|js)$/;
const ERROR_NAME = /^\w*(Error|Exception|Rejection)$/;

/** A line of a message can pass for a frame, so none of its words may stand in one. */
const placesInCode = (message: string, frames: StackFrame[] = []): StackFrame[] =>
  frames
    .filter((frame) => frame.lineno !== undefined && OUR_CODE.test(frame.filename ?? ""))
    .map(({ filename, lineno, colno, in_app, function: name }) => ({
      filename,
      lineno,
      colno,
      in_app,
      function: name && !message.includes(name) ? name : undefined,
    }));

/**
 * A report is built up from what is known to be safe. An error's message is left out, because no
 * pattern can tell a name or an address in it from other words.
 */
function withoutPersonalFields(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment } = event;
  const { device, os } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment },
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: {
      device: { manufacturer: device?.manufacturer, model: device?.model },
      os: { name: os?.name, version: os?.version },
    },
    exception: {
      values: event.exception?.values?.map(
        ({ type: name = "", value = "", mechanism, stacktrace }) => ({
          type: ERROR_NAME.test(name) ? name : "Error",
          mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
          stacktrace: { frames: placesInCode(value, stacktrace?.frames) },
        }),
      ),
    },
  };
}

export function start(): void {
  init({
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    beforeSend: withoutPersonalFields,
    // `beforeSend` never sees a crash in native code. These reach the native libraries too.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    sendClientReports: false,
    integrations: (defaults) => defaults.filter(({ name }) => !/Session|Replay/.test(name)),
  });
}

export function report(error: unknown): void {
  captureException(error);
}
