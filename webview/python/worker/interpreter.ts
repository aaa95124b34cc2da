import createPyodideModule from "pyodide/pyodide.asm.mjs";
import type { Failure } from "@/runner/page-protocol";
import type { SyntaxProblem } from "@/runner/python-runner";
import { createBlockedImports } from "../patches/blocked-imports";
import { narrowStackGuard, wrapDeallocators } from "../patches/deep-deallocation";
import { showDesktopErrorNumbers } from "../patches/error-numbers";
import { limitFileStorage } from "../patches/file-storage-limit";
import { HeapLimit } from "../patches/heap-limit";
import { executeSystemCommand } from "../patches/system-command";
import type { BootMessage } from "../worker-protocol";
import type { EmscriptenModule, ModuleSettings, Pointer, WasmImports } from "./emscripten";
import { PROJECT_DIRECTORY, rebuildFileSystem, writeProjectFile } from "./file-system";
import { restoreSnapshot, takeSnapshot } from "./heap-snapshot";
import { ProgramExit, SILENT_HOST, type ProgramHost } from "./program-host";
import { Terminal } from "./terminal";

const SESSION_MODULE = "_pynook.session";
const PY_FILE_INPUT = 257;

const BOOT_ARGUMENTS = ["python", "-u", "-B", `${PROJECT_DIRECTORY}/main.py`];
const BOOT_SCRIPT = "import _pynook.session";
const ENVIRONMENT = {
  HOME: PROJECT_DIRECTORY,
  PWD: PROJECT_DIRECTORY,
  USER: "learner",
  LOGNAME: "learner",
  LANG: "en_US.UTF-8",
  PYTHON_COLORS: "0",
};

type WasmFunction = (...values: number[]) => number;
type BlockingFunction = (...values: number[]) => number | Promise<number>;

/**
 * CPython, embedded through its C API. Pyodide's JavaScript bridge is never initialised, so all of
 * the interpreter's state is in linear memory and the file system, and both can be replaced.
 * Nothing that is allocated here is freed, because `reset` restores the heap.
 */
export class Interpreter {
  private terminal: Terminal;
  private readonly heapLimit: HeapLimit;
  snapshot: Uint8Array = new Uint8Array();

  private constructor(
    readonly module: EmscriptenModule,
    private readonly boot: BootMessage,
    private readonly library: Uint8Array,
  ) {
    this.terminal = new Terminal(module, SILENT_HOST);
    this.heapLimit = new HeapLimit(module);
  }

  static async create(boot: BootMessage, library: Promise<Uint8Array>): Promise<Interpreter> {
    const module = await createPyodideModule<ModuleSettings, EmscriptenModule>({
      API: { config: {}, runtimeEnv: { IN_BROWSER: true, IN_BROWSER_WEB_WORKER: true } },
      noInitialRun: true,
      preRun: [({ ENV }) => Object.assign(ENV, ENVIRONMENT)],
      thisProgram: "/bin/python",
      print() {},
      printErr() {},
      instantiateWasm(imports, onInstance) {
        // The imports are first called after `interpreter` is assigned.
        Object.assign(
          imports.env,
          Interpreter.createImports(imports.env, boot, () => interpreter),
        );
        WebAssembly.instantiate(boot.wasmModule, imports)
          .then((instance) => onInstance(instance, boot.wasmModule))
          .catch(reportError);
      },
    });
    const interpreter: Interpreter = new Interpreter(module, boot, await library);
    await interpreter.initialize();
    return interpreter;
  }

  private static createImports(
    originalImports: WasmImports,
    boot: BootMessage,
    getInterpreter: () => Interpreter,
  ): WebAssembly.ModuleImports {
    const readFile = originalImports.fd_read;
    function exit(exitCode: number): never {
      throw new ProgramExit(exitCode);
    }
    return {
      ...createBlockedImports(),
      exit,
      proc_exit: exit,
      fd_read: makeBlocking(boot, (descriptor = 0, vector = 0, vectorLength = 0, result = 0) =>
        getInterpreter().terminal.readDescriptor(descriptor, () =>
          readFile(descriptor, vector, vectorLength, result),
        ),
      ),
      emscripten_resize_heap(requestedBytes: number): boolean {
        return getInterpreter().heapLimit.resizeHeap(requestedBytes >>> 0);
      },
      _emscripten_system(command: Pointer): number {
        const { module, terminal } = getInterpreter();
        return executeSystemCommand(module.UTF8ToString(command), terminal.host);
      },
      _Py_CheckEmscriptenSignals_Helper(): number {
        getInterpreter().terminal.host.poll();
        return 0;
      },
    };
  }

  /** Returns the interpreter to the state of the snapshot. */
  reset(): void {
    this.attachHost(SILENT_HOST);
    this.restoreHeap();
  }

  restoreHeap(): void {
    this.heapLimit.reset();
    restoreSnapshot(this.module, this.snapshot);
  }

  /** Connects `host` to a new file system with an empty project directory. */
  attachHost(host: ProgramHost): void {
    this.terminal = new Terminal(this.module, host);
    rebuildFileSystem(this.module, this.library, this.terminal);
  }

  /** Resolves with the uncaught exception's description, or with null. */
  async runProgram(entry: string, isTraced: boolean): Promise<Failure | null> {
    const { module } = this;
    // The program may replace sys.modules or __import__, so these are resolved before it runs.
    const finishRun = await this.importAttribute(SESSION_MODULE, "finish_run");
    const finishOverflowedRun = await this.importAttribute(SESSION_MODULE, "finish_overflowed_run");
    const prepareRun = await this.importAttribute(
      SESSION_MODULE,
      isTraced ? "prepare_traced_run" : "prepare_run",
    );
    await this.callPython(prepareRun, this.toPythonString(entry));
    try {
      await this.executeFile(`${PROJECT_DIRECTORY}/${entry}`);
      this.heapLimit.allowReporting();
      const error = module._PyErr_GetRaisedException() || module.__Py_NoneStruct;
      const outcome = this.fromJson<Failure | null>(await this.callPython(finishRun, error));
      if (outcome !== null && outcome.errorType !== "SystemExit") {
        this.terminal.host.handleUncaughtException();
      }
      // The traceback keeps the program's objects alive, and with them its open files.
      module._Py_DecRef(error);
      // Runs atexit handlers and finalisers, and closes the files that are still open.
      await this.enter(module._Py_FinalizeEx);
      return outcome;
    } catch (error) {
      // The engine's stack is much smaller than the C stack that CPython guards.
      if (!(error instanceof RangeError)) {
        throw error;
      }
      module._PyGILState_Ensure();
      this.heapLimit.allowReporting();
      return this.fromJson(await this.callPython(finishOverflowedRun, module.__Py_NoneStruct));
    }
  }

  async checkSyntax(source: string): Promise<SyntaxProblem | null> {
    const checkSyntax = await this.importAttribute("_pynook.syntax_check", "check_syntax");
    // JSON carries a null character, which a C string cannot.
    const sourceJson = this.toPythonString(JSON.stringify(source));
    return this.fromJson(await this.callPython(checkSyntax, sourceJson));
  }

  /** Imports the modules that most runs need, and replaces the snapshot. */
  async preloadModules(): Promise<void> {
    const preloadModules = await this.importAttribute(SESSION_MODULE, "preload_modules");
    await this.callPython(preloadModules, this.module.__Py_NoneStruct);
    this.snapshot = takeSnapshot(this.module);
    this.reset();
  }

  private async initialize(): Promise<void> {
    const { module, boot } = this;
    limitFileStorage(module);
    // Every worker adds this function in the same order, so the snapshot's pointer to it holds.
    const readline = module.addFunction(
      makeBlocking(boot, (_input, _output, prompt = 0) => this.terminal.readPromptedLine(prompt)),
      "iiii",
    );
    this.snapshot = boot.snapshot ?? (await this.startPython(readline));
    this.reset();
    // These patches change the function table, which is not part of the snapshot.
    await wrapDeallocators(module, (moduleName, name) => this.importAttribute(moduleName, name));
    showDesktopErrorNumbers(module, await this.importAttribute("builtins", "OSError"));
    this.restoreHeap();
  }

  /** Starts CPython, imports the runtime's modules, and resolves with the snapshot. */
  private async startPython(readline: Pointer): Promise<Uint8Array> {
    const { module } = this;
    this.attachHost(SILENT_HOST);
    writeProjectFile(module, "main.py", new TextEncoder().encode(BOOT_SCRIPT));
    const argumentPointers = [...BOOT_ARGUMENTS.map((text) => module.stringToNewUTF8(text)), 0];
    const argumentVector = module._malloc(argumentPointers.length * 4);
    module.HEAPU32.set(argumentPointers, argumentVector / 4);
    await this.enter(module._main, BOOT_ARGUMENTS.length, argumentVector);
    // Running a script makes its directory the first import path, as `python main.py` does.
    const exitCode = await this.enter(module._run_main);
    if (exitCode !== 0) {
      throw new Error(`The boot script exited with code ${exitCode}`);
    }
    module.HEAPU32[module._PyOS_ReadlineFunctionPointer / 4] = readline;
    module.HEAPU8[module._Py_EMSCRIPTEN_SIGNAL_HANDLING] = 1;
    narrowStackGuard(module);
    return takeSnapshot(module);
  }

  /** Runs the file from C, so that no frame of the runtime lies below the program's. */
  private async executeFile(path: string): Promise<void> {
    const { module } = this;
    const pathPointer = module.stringToNewUTF8(path);
    const file = module._fopen(pathPointer, module.stringToNewUTF8("rb"));
    if (file === 0) {
      throw new Error(`The entry file ${path} does not exist`);
    }
    const scope = module._PyModule_GetDict(
      module._PyImport_AddModule(module.stringToNewUTF8("__main__")),
    );
    await this.enter(
      module._PyRun_FileExFlags,
      file,
      pathPointer,
      PY_FILE_INPUT,
      scope,
      scope,
      1,
      0,
    );
  }

  /** Calls into WebAssembly in a way that lets a blocking import suspend on the `jspi` channel. */
  private async enter(wasmFunction: WasmFunction, ...values: number[]): Promise<number> {
    const isSuspendable = this.boot.channelName === "jspi";
    return (isSuspendable ? WebAssembly.promising(wasmFunction) : wasmFunction)(...values);
  }

  private importAttribute(moduleName: string, name: string): Promise<Pointer> {
    const { stringToNewUTF8, _PyImport_ImportModuleAttrString } = this.module;
    return this.enter(
      _PyImport_ImportModuleAttrString,
      stringToNewUTF8(moduleName),
      stringToNewUTF8(name),
    );
  }

  private async callPython(callable: Pointer, argument: Pointer): Promise<Pointer> {
    const result = await this.enter(this.module._PyObject_CallOneArg, callable, argument);
    if (result === 0) {
      throw new Error("A function of _pynook.session raised an exception");
    }
    return result;
  }

  private toPythonString(text: string): Pointer {
    return this.module._PyUnicode_FromString(this.module.stringToNewUTF8(text));
  }

  /** The page validates these values when the worker posts them. */
  private fromJson<Value>(text: Pointer): Value {
    return JSON.parse(this.module.UTF8ToString(this.module._PyUnicode_AsUTF8(text)));
  }
}

/** Turns `callback` into an import that may return a promise on the `jspi` channel. */
function makeBlocking(boot: BootMessage, callback: BlockingFunction): Function {
  return boot.channelName === "jspi"
    ? new WebAssembly.Suspending(async (...values) => callback(...values))
    : callback;
}
