// Runs the real SDK under each platform's preset, and reads the request bodies of its transport.
import { NativeModules } from "react-native";
import { createSentryReporter } from "@/crash-reports/sentry-reporter";

const MARKER = "MARKER";
const BUILD = { release: "pynook@1.0.0", osName: "ios", osVersion: "18.1" };
const BUNDLE_FRAME = "    at saveProject (address at /var/app/Pynook.app/main.jsbundle:1:4711)";

// The SDK looks its native module up when it is first evaluated.
const nativeCallSpy = jest.fn(async () => true);
NativeModules.RNSentry = new Proxy({}, { get: () => nativeCallSpy });
// It also starts an interval, which as a real timer would keep Jest from exiting.
jest.useFakeTimers();
const Sentry = require("@sentry/react-native");

const fetchSpy = jest.fn();
const defaultErrorHandler = jest.fn();
let reporter;
let rejectionTracker;

function createReporter(overrides) {
  const loadSdk = jest.fn(async () => Sentry);
  const options = { dsn: "http://key@127.0.0.1:9/1", build: BUILD, loadSdk, ...overrides };
  reporter = createSentryReporter(options);
  return { loadSdk };
}

async function startReporter() {
  createReporter();
  reporter.start();
  await flushTimers();
}

function flushTimers() {
  return jest.advanceTimersByTimeAsync(3000);
}

/** As on Hermes, the stack begins with the message. */
function createError(message, name = "TypeError") {
  const stack = `${name}: ${message}\n${BUNDLE_FRAME}`;
  return Object.assign(new Error(message), { name, stack });
}

function expectOneRequestWithoutMarker() {
  expect(fetchSpy).toHaveBeenCalledTimes(1);
  const [url, { headers, body }] = fetchSpy.mock.calls[0];
  // An envelope with an attachment is a byte array.
  expect(JSON.stringify([url, headers, Buffer.from(body).toString()])).not.toContain(MARKER);
}

function getSentEvents() {
  return fetchSpy.mock.calls.map(([, { body }]) => JSON.parse(body.split("\n")[2]));
}

beforeAll(() => {
  globalThis.fetch = fetchSpy;
  globalThis.HermesInternal = {
    hasPromise: () => true,
    enablePromiseRejectionTracker: (tracker) => (rejectionTracker = tracker),
  };
  ErrorUtils.setGlobalHandler(defaultErrorHandler);
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  fetchSpy.mockResolvedValue({ status: 200, headers: new Map() });
});

afterEach(() => reporter.stop());

test("an event holds exactly the allowlisted fields", async () => {
  await startReporter();

  reporter.reportError(createError("Cannot save"));
  await flushTimers();

  const frame = {
    filename: "app:///main.jsbundle",
    function: "saveProject",
    lineno: 1,
    colno: 4712,
    in_app: true,
  };
  expect(getSentEvents()).toEqual([
    {
      event_id: expect.stringMatching(/^[0-9a-f]{32}$/),
      timestamp: expect.any(Number),
      level: "error",
      platform: "javascript",
      release: "pynook@1.0.0",
      contexts: { os: { name: "ios", version: "18.1" } },
      exception: {
        values: [
          {
            type: "TypeError",
            mechanism: { type: "generic", handled: true },
            stacktrace: { frames: [frame] },
          },
        ],
      },
      sdk: expect.objectContaining({ settings: { infer_ip: "never" } }),
    },
  ]);
});

test.each([
  ["the message", createError(`Cannot parse ${MARKER}`)],
  ["the error's name", createError("Failed", `${MARKER}Error`)],
  ["a message line that looks like a frame", createError(`x\n  at ${MARKER} (${MARKER}.py:1:2)`)],
  ["a message line that names the bundle", createError(`x\n  at ${MARKER} (main.jsbundle:1:2)`)],
  ["the cause", new Error("Failed", { cause: createError(MARKER) })],
  ["a property", Object.assign(createError("Failed"), { [MARKER]: MARKER })],
  ["a thrown string", MARKER],
  ["a thrown object", { [MARKER]: MARKER, name: MARKER, message: MARKER }],
])("text in %s is not sent", async (_location, error) => {
  await startReporter();

  reporter.reportError(error);
  await flushTimers();

  expectOneRequestWithoutMarker();
});

test("nothing on the SDK's scope is sent", async () => {
  await startReporter();
  Sentry.addBreadcrumb({ message: MARKER });
  Sentry.getCurrentScope()
    .setUser({ id: MARKER })
    .setTag("file", MARKER)
    .setExtra("code", MARKER)
    .setContext("project", { name: MARKER })
    .setTransactionName(MARKER)
    .addAttachment({ filename: MARKER, data: MARKER });

  reporter.reportError(createError("Failed"));
  await flushTimers();

  expectOneRequestWithoutMarker();
});

test("an uncaught error is sent, and still reaches the default handler", async () => {
  await startReporter();
  const error = createError(MARKER);

  ErrorUtils.getGlobalHandler()(error, true);
  await flushTimers();

  expect(getSentEvents()).toMatchObject([{ level: "fatal" }]);
  expectOneRequestWithoutMarker();
  expect(defaultErrorHandler).toHaveBeenCalledWith(error, true);
});

test("an unhandled rejection is sent", async () => {
  await startReporter();

  rejectionTracker.onUnhandled(1, createError(MARKER));
  await flushTimers();

  expectOneRequestWithoutMarker();
});

test("the SDK is not loaded before consent", async () => {
  const { loadSdk } = createReporter();

  reporter.reportError(createError("Before consent"));
  await flushTimers();

  expect(loadSdk).not.toHaveBeenCalled();
});

test("the SDK is not loaded without a DSN", async () => {
  const { loadSdk } = createReporter({ dsn: undefined });

  reporter.start();
  reporter.reportError(createError("No DSN"));
  await flushTimers();

  expect(loadSdk).not.toHaveBeenCalled();
});

test("an SDK that fails to load is loaded again by the next start", async () => {
  const { loadSdk } = createReporter();
  loadSdk.mockRejectedValueOnce(new Error("The SDK failed to load"));
  reporter.start();
  await flushTimers();

  reporter.start();
  reporter.reportError(createError("After the second load"));
  await flushTimers();

  expect(fetchSpy).toHaveBeenCalledTimes(1);
});

test("a withdrawal while the SDK loads prevents its initialisation", async () => {
  createReporter();

  reporter.start();
  reporter.stop();
  await flushTimers();

  expect(Sentry.getClient()).toBeUndefined();
});

test("errors after a withdrawal are not sent, even once consent is given again", async () => {
  await startReporter();

  reporter.stop();
  reporter.reportError(createError("Reported"));
  ErrorUtils.getGlobalHandler()(createError("Uncaught"), false);
  reporter.start();
  await flushTimers();
  reporter.reportError(createError("After the new consent", "RangeError"));
  await flushTimers();

  expect(getSentEvents()).toMatchObject([{ exception: { values: [{ type: "RangeError" }] } }]);
});

test("an undeliverable event is dropped", async () => {
  await startReporter();
  fetchSpy.mockRejectedValueOnce(new TypeError("Network request failed"));

  reporter.reportError(createError("Offline"));
  await jest.advanceTimersByTimeAsync(600_000);

  expect(fetchSpy).toHaveBeenCalledTimes(1);
});

test("the native SDK receives no call", async () => {
  await startReporter();

  reporter.reportError(createError("Failed"));
  await flushTimers();
  reporter.stop();
  await flushTimers();

  expect(nativeCallSpy).not.toHaveBeenCalled();
});
