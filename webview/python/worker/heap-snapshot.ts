import type { EmscriptenModule } from "./emscripten";

/**
 * Linear memory holds static data, then the C stack, then the heap. The stack is empty between
 * calls, so a snapshot is the other two parts, joined.
 */
export function takeSnapshot(module: EmscriptenModule): Uint8Array {
  const staticData = module.HEAPU8.subarray(0, module._emscripten_stack_get_end());
  const heap = module.HEAPU8.subarray(module._emscripten_stack_get_base(), module._sbrk(0));
  const snapshot = new Uint8Array(staticData.length + heap.length);
  snapshot.set(staticData);
  snapshot.set(heap, staticData.length);
  return snapshot;
}

/** Overwrites all of CPython's state, also after a call that an exception unwound. */
export function restoreSnapshot(module: EmscriptenModule, snapshot: Uint8Array): void {
  const stackEnd = module._emscripten_stack_get_end();
  const stackBase = module._emscripten_stack_get_base();
  const heap = snapshot.subarray(stackEnd);
  const heapEnd = stackBase + heap.length;
  if (module.HEAPU8.length < heapEnd) {
    module.growMemory(heapEnd);
  }
  module.HEAPU8.set(snapshot.subarray(0, stackEnd));
  module.HEAPU8.set(heap, stackBase);
  module.HEAPU8.fill(0, heapEnd);
  module.stackRestore(stackBase);
}
