import type { EmscriptenModule } from "../worker/emscripten";

const MEGABYTE = 1024 * 1024;
/** Without a limit, a large allocation succeeds and the system then ends the whole WebView. */
const HEAP_LIMIT_BYTES = 256 * MEGABYTE;
/** A traceback needs memory too, so MemoryError is raised while this much remains. */
const RESERVE_BYTES = 12 * MEGABYTE;
const RESERVE_STEP_BYTES = 3 * MEGABYTE;
/** Lets a MemoryError be reported while the program's data still fills the heap. */
const REPORTING_HEADROOM_BYTES = 32 * MEGABYTE;
const GROWTH_FACTOR = 1.25;

export class HeapLimit {
  private hasProgramEnded = false;

  constructor(private readonly module: EmscriptenModule) {}

  /** Replaces `emscripten_resize_heap`. A refusal also becomes a MemoryError. */
  resizeHeap(requestedBytes: number): boolean {
    const { module } = this;
    const limitBytes = HEAP_LIMIT_BYTES + (this.hasProgramEnded ? REPORTING_HEADROOM_BYTES : 0);
    const reserveStart = limitBytes - RESERVE_BYTES;
    if (requestedBytes > limitBytes) {
      return false;
    }
    if (requestedBytes <= reserveStart) {
      const grownBytes = Math.max(requestedBytes, module.HEAPU8.length * GROWTH_FACTOR);
      return module.growMemory(Math.min(grownBytes, reserveStart)) === 1;
    }
    if (!this.hasProgramEnded) {
      this.setPendingException(module.HEAPU32[module._PyExc_MemoryError / 4] ?? 0);
    }
    return module.growMemory(Math.min(requestedBytes + RESERVE_STEP_BYTES, limitBytes)) === 1;
  }

  allowReporting(): void {
    this.hasProgramEnded = true;
    this.setPendingException(0);
  }

  reset(): void {
    this.hasProgramEnded = false;
  }

  /** CPython raises it after the current instruction. This allocates nothing. */
  private setPendingException(exceptionType: number): void {
    const { module } = this;
    if (module._PyThreadState_GetUnchecked() !== 0) {
      module._PyThreadState_SetAsyncExc(module._PyThread_get_thread_ident(), exceptionType);
    }
  }
}
