import * as z from "zod";
import { runEventSchema, syntaxResultSchema, type RunRequest } from "@/runner/page-protocol";

export type InputChannelName = "shared-buffer" | "jspi" | "replay";

export interface BootMessage {
  type: "boot";
  wasmModule: WebAssembly.Module;
  /** Null for the first worker, which makes the snapshot. */
  snapshot: Uint8Array | null;
  channelName: InputChannelName;
}

export type WorkerCommand =
  | BootMessage
  /** The zip archive of compiled Python modules. It follows `boot`, which can begin without it. */
  | { type: "library"; library: Uint8Array }
  | { type: "run"; request: RunRequest; lineBuffer: SharedArrayBuffer | null }
  | { type: "preload" }
  | { type: "input"; line: string | null }
  | { type: "checkSyntax"; source: string };

export const workerMessageSchema = z.discriminatedUnion("type", [
  /** Follows `boot` and `preload`, with the snapshot if the worker has made one. */
  z.object({
    type: z.literal("ready"),
    snapshot: z.instanceof<new () => Uint8Array>(Uint8Array).nullable(),
  }),
  /** Also sent without events, as a heartbeat. `sleptMs` covers the time since the last one. */
  z.object({ type: z.literal("progress"), events: z.array(runEventSchema), sleptMs: z.number() }),
  /** The program has received its answer, after any replay, and uses the CPU again. */
  z.object({ type: z.literal("resumed") }),
  z.object({ type: z.literal("syntaxResult"), result: syntaxResultSchema }),
  /** Follows every run and syntax check. */
  z.object({ type: z.literal("released"), isReusable: z.boolean() }),
]);

export type WorkerMessage = z.infer<typeof workerMessageSchema>;
