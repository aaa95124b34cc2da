/** The parts of Pyodide's Emscripten module and of CPython's C API that the worker uses. */

export type Pointer = number;

export interface FileNode {
  mode: number;
  usedBytes: number;
  /** A file's bytes, or a directory's entries. Absent for links and devices. */
  contents?: Int8Array | Uint8Array | Record<string, FileNode>;
  stream_ops: StreamOperations;
}

export interface FileStream {
  node: FileNode;
  isWrite: boolean;
  seekable: boolean;
  tty?: { ops: { ioctl_tiocgwinsz: () => [rows: number, columns: number] } };
}

type Transfer = (
  stream: FileStream,
  buffer: Int8Array | Uint8Array,
  offset: number,
  length: number,
  position: number,
  canOwn?: boolean,
) => number;

export interface StreamOperations {
  open?: (stream: FileStream) => void;
  close?: (stream: FileStream) => void;
  read?: Transfer;
  write?: Transfer;
  msync?: unknown;
}

interface FileSystem {
  root: FileNode | null;
  streams: (FileStream | null)[];
  devices: object;
  nextInode: number;
  currentPath: string;
  ignorePermissions: boolean;
  trackingDelegate: { onMovePath?: () => void; onDeletePath?: () => void };
  ErrnoError: new (errno: number) => Error;
  staticInit(): void;
  createNode(parent: FileNode | null, name: string, mode: number, device: number): FileNode;
  lookupPath(path: string): { node: FileNode };
  mkdirTree(path: string): void;
  chmod(path: string, mode: number): void;
  chdir(path: string): void;
  makedev(major: number, minor: number): number;
  registerDevice(device: number, operations: StreamOperations): void;
  mkdev(path: string, device: number): void;
  open(path: string, flags: "r" | "w"): FileStream;
  writeFile(path: string, data: Uint8Array, options?: { canOwn: boolean }): void;
}

export interface EmscriptenModule {
  HEAPU8: Uint8Array;
  HEAPU32: Uint32Array;
  FS: FileSystem;
  MEMFS: {
    ops_table: { file: { stream: StreamOperations & { write: Transfer } } };
    resizeFileStorage(node: FileNode, size: number): void;
  };
  ENV: Record<string, string>;
  ERRNO_CODES: Record<"ENOSPC" | "EACCES" | "EINVAL", number>;
  wasmTable: WebAssembly.Table;
  ___stack_pointer: WebAssembly.Global;
  addFunction(callback: object, signature: string): Pointer;
  growMemory(byteLength: number): number | undefined;
  stackSave(): Pointer;
  stackRestore(pointer: Pointer): void;
  stringToNewUTF8(text: string): Pointer;
  UTF8ToString(pointer: Pointer): string;
  _Py_EMSCRIPTEN_SIGNAL_HANDLING: Pointer;
  _PyOS_ReadlineFunctionPointer: Pointer;
  _PyExc_EOFError: Pointer;
  _PyExc_MemoryError: Pointer;
  __Py_NoneStruct: Pointer;
  _main(argumentCount: number, argumentVector: Pointer): number;
  _run_main(): number;
  _free(pointer: Pointer): void;
  _malloc(byteLength: number): Pointer;
  _sbrk(increment: 0): Pointer;
  _emscripten_stack_get_base(): Pointer;
  _emscripten_stack_get_end(): Pointer;
  _fopen(path: Pointer, mode: Pointer): Pointer;
  _Py_DecRef(object: Pointer): void;
  _Py_FinalizeEx(): number;
  _PyErr_Clear(): void;
  _PyErr_GetRaisedException(): Pointer;
  _PyErr_SetString(type: Pointer, message: Pointer): void;
  _PyGILState_Ensure(): number;
  _PyGILState_Release(state: number): void;
  _PyImport_AddModule(name: Pointer): Pointer;
  _PyImport_ImportModuleAttrString(moduleName: Pointer, attributeName: Pointer): Pointer;
  _PyMem_RawMalloc(byteLength: number): Pointer;
  _PyModule_GetDict(module: Pointer): Pointer;
  _PyObject_CallOneArg(callable: Pointer, argument: Pointer): Pointer;
  _PyRun_FileExFlags(...fileArguments: number[]): Pointer;
  _PyThread_get_thread_ident(): number;
  _PyThreadState_GetUnchecked(): Pointer;
  _PyThreadState_SetAsyncExc(threadId: number, exceptionType: Pointer): number;
  _PyType_GetSlot(type: Pointer, slot: number): number;
  _PyUnstable_ThreadState_SetStackProtection(state: Pointer, start: Pointer, size: number): number;
  _PyUnicode_AsUTF8(text: Pointer): Pointer;
  _PyUnicode_FromString(text: Pointer): Pointer;
}

/** The functions that the WebAssembly module imports, by name. */
export interface WasmImports extends WebAssembly.ModuleImports {
  fd_read: (descriptor: number, vector: Pointer, vectorLength: number, result: Pointer) => number;
}

export interface ModuleSettings extends Partial<EmscriptenModule> {
  API: object;
  noInitialRun: boolean;
  preRun: ((module: EmscriptenModule) => void)[];
  thisProgram: string;
  print: (text: string) => void;
  printErr: (text: string) => void;
  instantiateWasm: (
    imports: { env: WasmImports },
    onInstance: (instance: WebAssembly.Instance, module: WebAssembly.Module) => void,
  ) => void;
}
