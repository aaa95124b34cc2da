import type { EmscriptenModule, Pointer } from "../worker/emscripten";

/** With 4 KB for each level, CPython defers deallocation about 250 objects deep. */
const GUARDED_STACK_BYTES = 1024 * 1024;
const PY_TP_DEALLOC = 52;

/** Every Python class shares one deallocator, so any of them stands for all. */
const CONTAINER_TYPES = [
  ["_pynook.patches.finder", "RuntimeFinder"],
  ["builtins", "list"],
  ["builtins", "tuple"],
  ["builtins", "dict"],
  ["types", "CellType"],
  ["types", "FrameType"],
  ["types", "GeneratorType"],
  ["types", "TracebackType"],
] as const;

// oxfmt-ignore
const WRAPPER_MODULE_BYTES = Uint8Array.of(
  0x00, 0x61, 0x73, 0x6d, 0x01, 0x00, 0x00, 0x00, // header
  0x01, 0x05, 0x01, 0x60, 0x01, 0x7f, 0x00, //       (type (func (param i32)))
  0x02, 0x0e, 0x02, //                               imports:
  0x01, 0x65, 0x01, 0x64, 0x00, 0x00, //               (func $deallocate "e" "d")
  0x01, 0x65, 0x01, 0x73, 0x03, 0x7f, 0x01, //         (global $stack "e" "s" (mut i32))
  0x03, 0x02, 0x01, 0x00, //                         (func $wrapper (param $object i32))
  0x07, 0x05, 0x01, 0x01, 0x77, 0x00, 0x01, //       (export "w" (func $wrapper))
  0x0a, 0x18, 0x01, 0x16, 0x00, //                   body of $wrapper:
  0x23, 0x00, 0x41, 0x80, 0x20, 0x6b, 0x24, 0x00, //   $stack -= 4096
  0x20, 0x00, 0x10, 0x00, //                           $deallocate($object)
  0x23, 0x00, 0x41, 0x80, 0x20, 0x6a, 0x24, 0x00, //   $stack += 4096
  0x0b,
);

/** Part of the snapshot, so only the first worker calls it. */
export function narrowStackGuard(module: EmscriptenModule): void {
  const guardStart = module._emscripten_stack_get_base() - GUARDED_STACK_BYTES;
  const threadState = module._PyThreadState_GetUnchecked();
  module._PyUnstable_ThreadState_SetStackProtection(threadState, guardStart, GUARDED_STACK_BYTES);
}

/**
 * CPython defers the deallocation of nested objects when the C stack is nearly full. In
 * WebAssembly its deallocators use only the engine's stack, so freeing a linked list of a few
 * thousand nodes overflows that. This wraps each deallocator in a function that uses C stack.
 */
export async function wrapDeallocators(
  module: EmscriptenModule,
  importAttribute: (moduleName: string, name: string) => Promise<Pointer>,
): Promise<void> {
  const wrapperModule = new WebAssembly.Module(WRAPPER_MODULE_BYTES);
  for (const [moduleName, typeName] of CONTAINER_TYPES) {
    const type = await importAttribute(moduleName, typeName);
    const tableIndex = module._PyType_GetSlot(type, PY_TP_DEALLOC);
    const imports = { e: { d: module.wasmTable.get(tableIndex), s: module.___stack_pointer } };
    module.wasmTable.set(tableIndex, new WebAssembly.Instance(wrapperModule, imports).exports.w);
  }
}
