declare module "pyodide/pyodide.asm.mjs" {
  type Settings = import("./emscripten").ModuleSettings;
  type EmscriptenModule = import("./emscripten").EmscriptenModule;

  export default function createPyodideModule(settings: Settings): Promise<EmscriptenModule>;
}

/** JavaScript Promise Integration, which TypeScript's DOM library does not declare yet. */
declare namespace WebAssembly {
  const Suspending: new (callback: (...values: number[]) => Promise<number>) => Function;
  function promising(
    wasmFunction: (...values: number[]) => number,
  ): (...values: number[]) => Promise<number>;
}
