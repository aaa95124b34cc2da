/** Imports that would let Python reach JavaScript, the network, or state that outlives a run. */
const BLOCKED_IMPORT_NAMES = [
  // Pyodide's bridge to JavaScript.
  "jslib_init_js",
  "pyodide_js_init",
  "raw_call_js",
  "Jsv_GetError_import",
  "JsvError_Check",
  // Dynamic linking and ctypes, which can call any Emscripten library function.
  "_dlopen_js",
  "_emscripten_dlopen_js",
  "_dlsym_js",
  "ffi_call_js",
  "ffi_closure_alloc_js",
  // Test hooks of CPython that call the debugger or install a device.
  "emscripten_debugger",
  "emscripten_set_up_async_input_device_js",
];

const WASI_EACCES = 2;

export function createBlockedImports(): WebAssembly.ModuleImports {
  const blockedImports = BLOCKED_IMPORT_NAMES.map((name) => [
    name,
    () => {
      throw new Error(`The import ${name} is blocked`);
    },
  ]);
  return {
    ...Object.fromEntries(blockedImports),
    // Emscripten implements sockets with WebSocket.
    __syscall_socket: () => -WASI_EACCES,
    // A timer cannot fire while Python executes, so it would fire in a later run.
    _setitimer_js: () => 0,
  };
}
