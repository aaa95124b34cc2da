/** Chromium lets a terminated worker execute for 2 s before it ends the thread. */
const CHROMIUM_TERMINATION_DELAY_MS = 2100;
/** Several times the worker's heartbeat interval. */
const HEARTBEAT_TIMEOUT_MS = 750;

function waitForMessage(worker: Worker, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve) => {
    worker.onmessage = () => resolve(true);
    setTimeout(() => resolve(false), timeoutMs);
  });
}

/** Terminates a worker that is executing, and resolves with whether its thread has ended. */
export async function terminateBusyWorker(worker: Worker): Promise<boolean> {
  if (navigator.vendor !== "Apple Computer, Inc.") {
    worker.terminate();
    await new Promise((resolve) => setTimeout(resolve, CHROMIUM_TERMINATION_DELAY_MS));
    return true;
  }
  // WebKit ends a worker only when it enters JavaScript, which a heartbeat proves that it does.
  // One long C call, such as sum(range(10**11)), never does.
  const hasHeartbeat = await waitForMessage(worker, HEARTBEAT_TIMEOUT_MS);
  worker.terminate();
  return hasHeartbeat;
}
