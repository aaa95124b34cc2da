import { readRealTime } from "../patches/recorded-sources";

/** Shared WebAssembly memory exists without cross-origin isolation, but not in every engine. */
function createWaitArray(): Int32Array | null {
  try {
    const memory = new WebAssembly.Memory({ initial: 1, maximum: 1, shared: true });
    const waitArray = new Int32Array(memory.buffer);
    Atomics.wait(waitArray, 0, 0, 0);
    return waitArray;
  } catch {
    return null;
  }
}

const waitArray = createWaitArray();

export function blockThread(durationMs: number): void {
  const deadline = readRealTime() + durationMs;
  for (let now = readRealTime(); now < deadline; now = readRealTime()) {
    if (waitArray !== null) {
      Atomics.wait(waitArray, 0, 0, deadline - now);
    }
  }
}
