declare module "pyodide/pyodide.asm.mjs" {
  /** The package declares no types for this file; ./emscripten.ts describes both arguments. */
  export default function createPyodideModule<Settings, Module>(
    settings: Settings,
  ): Promise<Module>;
}

/** JavaScript Promise Integration, which TypeScript's DOM library does not declare yet. */
declare namespace WebAssembly {
  const Suspending: new (callback: (...values: number[]) => Promise<number>) => Function;
  function promising(
    wasmFunction: (...values: number[]) => number,
  ): (...values: number[]) => Promise<number>;
}
