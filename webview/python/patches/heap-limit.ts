import type { EmscriptenModule } from "../worker/emscripten";

/** Without a limit, a large allocation succeeds and the system then ends the whole WebView. */
export const HEAP_LIMIT_BYTES = 256 * 1024 * 1024;

const GROWTH_FACTOR = 1.25;

/** Replaces `emscripten_resize_heap`. A refusal becomes a MemoryError. */
export function resizeHeap(
  module: EmscriptenModule,
  requestedBytes: number,
  limitBytes: number,
): boolean {
  const grownBytes = Math.max(requestedBytes, module.HEAPU8.length * GROWTH_FACTOR);
  return requestedBytes <= limitBytes && module.growMemory(Math.min(grownBytes, limitBytes)) === 1;
}
