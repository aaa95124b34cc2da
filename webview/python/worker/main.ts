import type { SyntaxResult } from "@/runner/page-protocol";
import { installRecordedSources } from "../patches/recorded-sources";
import type { BootMessage, WorkerCommand, WorkerMessage } from "../worker-protocol";
import { Execution } from "./execution";
import { createInputChannel } from "./input-channels";
import { Interpreter } from "./interpreter";

/** WebAssembly memory cannot shrink, so a worker that grew beyond this is replaced. */
const MAX_REUSABLE_MEMORY_BYTES = 64 * 1024 * 1024;

let deliverLine: ((line: string | null) => void) | null = null;

function postToPage(message: WorkerMessage): void {
  self.postMessage(message);
}

function receiveLine(): Promise<string | null> {
  return new Promise((resolve) => (deliverLine = resolve));
}

async function checkSyntax(interpreter: Interpreter, source: string): Promise<SyntaxResult> {
  try {
    return { status: "checked", problem: await interpreter.checkSyntax(source) };
  } catch {
    // Source that is too deeply nested or too large for the compiler has no verdict.
    return { status: "failed" };
  }
}

function releaseWorker(interpreter: Interpreter, isIntact: boolean): void {
  const isReusable = isIntact && interpreter.module.HEAPU8.length <= MAX_REUSABLE_MEMORY_BYTES;
  // The next command waits in the message queue until the reset is complete.
  postToPage({ type: "released", isReusable });
  if (isReusable) {
    interpreter.reset();
  }
}

async function handleCommand(
  interpreter: Interpreter,
  boot: BootMessage,
  command: WorkerCommand,
): Promise<void> {
  if (command.type === "input") {
    deliverLine?.(command.line);
  } else if (command.type === "preload") {
    await interpreter.preloadModules();
    postToPage({ type: "ready", snapshot: interpreter.snapshot });
  } else if (command.type === "checkSyntax") {
    postToPage({ type: "syntaxResult", result: await checkSyntax(interpreter, command.source) });
    releaseWorker(interpreter, true);
  } else if (command.type === "run") {
    const { request, lineBuffer } = command;
    const channel = createInputChannel(boot.channelName, { lineBuffer, receiveLine });
    releaseWorker(
      interpreter,
      await new Execution({ interpreter, request, channel, post: postToPage }).run(),
    );
  }
}

async function bootInterpreter(boot: BootMessage): Promise<void> {
  installRecordedSources();
  const library = new Promise<Uint8Array>((resolve) => {
    self.onmessage = (event: MessageEvent<{ library: Uint8Array }>) => resolve(event.data.library);
  });
  const interpreter = await Interpreter.create(boot, library);
  self.onmessage = (event: MessageEvent<WorkerCommand>) => {
    handleCommand(interpreter, boot, event.data).catch(reportError);
  };
  postToPage({ type: "ready", snapshot: boot.snapshot === null ? interpreter.snapshot : null });
}

// reportError raises the worker's `error` event on the page, which a rejection does not.
self.onmessage = (event: MessageEvent<BootMessage>) => {
  bootInterpreter(event.data).catch(reportError);
};
