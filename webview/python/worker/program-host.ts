import type { TextEvent } from "@/runner/page-protocol";
import type { InputRequest } from "@/runner/python-runner";

export type StreamName = TextEvent["stream"];

/** A promise only on the `jspi` channel. Null is end of input. */
export type PendingLine = string | null | Promise<string | null>;

/** Everything that the interpreter asks of the run that it executes. */
export interface ProgramHost {
  /** `bytes` is a view of the heap, valid only during the call. */
  write(stream: StreamName, bytes: Uint8Array): void;
  readLine(request: InputRequest): PendingLine;
  sleep(durationMs: number): void;
  /** Called often while Python bytecode executes. */
  poll(): void;
  /** An uncaught exception has ended the program, and CPython is about to close its files. */
  handleUncaughtException(): void;
}

/** Serves start-up and syntax checks, where no program runs. */
export const SILENT_HOST: ProgramHost = {
  write() {},
  readLine: () => null,
  sleep() {},
  poll() {},
  handleUncaughtException() {},
};

/** Thrown through the WebAssembly stack, so no `except` or `finally` block runs. */
export class ProgramExit extends Error {
  constructor(readonly exitCode: number) {
    super(`The program exited with code ${exitCode}`);
  }
}
