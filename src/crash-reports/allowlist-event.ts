import type { ErrorEvent, Exception, StackFrame } from "@sentry/react-native";

const BUNDLE_NAMES = ["main.jsbundle", "index.android.bundle"];

const ERROR_TYPES = [
  "AggregateError",
  "Error",
  "EvalError",
  "Invariant Violation",
  "RangeError",
  "ReferenceError",
  "SyntaxError",
  "TypeError",
  "URIError",
  "ZodError",
];

export interface BuildInfo {
  release: string;
  osName: string;
  osVersion: string;
}

/** Returns no frame for one outside the app's own bundle. */
function allowlistFrame(frame: StackFrame): StackFrame[] {
  const bundleName = BUNDLE_NAMES.find((name) => frame.filename?.endsWith(name));
  if (bundleName === undefined) {
    return [];
  }
  // Hermes reports a bytecode offset from 0 on line 1, and Sentry expects a column from 1.
  const isBytecodeOffset = frame.lineno === 1;
  const colno = frame.colno === undefined ? undefined : frame.colno + Number(isBytecodeOffset);
  const filename = `app:///${bundleName}`;
  return [{ filename, function: frame.function, lineno: frame.lineno, colno, in_app: true }];
}

function allowlistException({ type, value = "", stacktrace, mechanism }: Exception): Exception {
  // `Error.stack` begins with the message, whose lines the SDK parses as frames if they look like
  // frames. Such a line passes `allowlistFrame` only if the message names a bundle.
  const canMessageForgeFrames = BUNDLE_NAMES.some((name) => value.includes(name));
  const frames = canMessageForgeFrames ? [] : (stacktrace?.frames ?? []).flatMap(allowlistFrame);
  return {
    type: ERROR_TYPES.find((errorType) => errorType === type) ?? "Error",
    mechanism: { type: "generic", handled: mechanism?.handled },
    stacktrace: frames.length > 0 ? { frames } : undefined,
  };
}

/**
 * Builds a new event from the fields that cannot hold a user's text. An error's message is left
 * out, because it can quote code, output, input or a name.
 */
export function allowlistEvent(event: ErrorEvent, build: BuildInfo): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: "javascript",
    release: build.release,
    contexts: { os: { name: build.osName, version: build.osVersion } },
    exception: { values: (event.exception?.values ?? []).map(allowlistException) },
  };
}
