import "../../disable-zod-jit";
import {
  appMessageSchema,
  type AppMessage,
  type PageMessage,
  type SyntaxResult,
} from "@/runner/page-protocol";
import { listenToApp, sendToApp } from "../../app-bridge";
import type { InputChannelName } from "../worker-protocol";
import { loadRuntimeAssets } from "./runtime-assets";
import { RunSupervisor } from "./run-supervisor";
import { WorkerPool } from "./worker-pool";

function sendMessage(message: PageMessage): void {
  sendToApp(message);
}

function detectInputChannel(): InputChannelName {
  if (window.crossOriginIsolated && "SharedArrayBuffer" in window) {
    return "shared-buffer";
  }
  // On iOS, CPython calls many C functions through JavaScript, and JSPI cannot suspend across it.
  const isIos = /iPad|iPhone|iPod/.test(navigator.userAgent);
  return "Suspending" in WebAssembly && !isIos ? "jspi" : "replay";
}

const channelName = detectInputChannel();
const pool = new WorkerPool({
  channelName,
  onLoadFailure: () => sendMessage({ type: "loadFailed" }),
  onUnstoppableWorker: () => sendMessage({ type: "reloadNeeded" }),
});
let currentRun: { id: number; supervisor: RunSupervisor } | null = null;

function checkSyntax(checkId: number, source: string): void {
  function sendResult(result: SyntaxResult): void {
    sendMessage({ type: "syntaxResult", checkId, result });
  }
  const lease = pool.requestLease({
    onGrant: () => lease.post({ type: "checkSyntax", source }),
    onMessage(message) {
      if (message.type === "syntaxResult") {
        sendResult(message.result);
      }
    },
    onCrash: () => sendResult({ status: "failed" }),
  });
}

function handleAppMessage(message: AppMessage): void {
  if (message.type === "checkSyntax") {
    checkSyntax(message.checkId, message.source);
  } else if (message.type === "run") {
    const supervisor = new RunSupervisor({
      pool,
      channelName,
      request: message.request,
      sendEvents: (events) => sendMessage({ type: "events", runId: message.runId, events }),
    });
    currentRun = { id: message.runId, supervisor };
  } else if (currentRun?.id === message.runId) {
    currentRun.supervisor.handleAppMessage(message);
  }
}

listenToApp((message) => handleAppMessage(appMessageSchema.parse(message)));
addEventListener("DOMContentLoaded", () => sendMessage({ type: "listening" }));
pool.start(loadRuntimeAssets());
