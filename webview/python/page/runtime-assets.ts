import { toByteArray } from "base64-js";

export interface RuntimeAssets {
  workerUrl: string;
  wasmModule: Promise<WebAssembly.Module>;
  library: Promise<Uint8Array>;
}

/** Decodes a base64 element and removes it, which frees its megabytes of text. */
function takeEmbeddedBytes(elementId: string): Uint8Array<ArrayBuffer> {
  const element = document.getElementById(elementId);
  if (element === null) {
    throw new Error(`The page has no element with the id ${elementId}`);
  }
  element.remove();
  return new Uint8Array(toByteArray(element.textContent));
}

function compileEmbeddedWasm(): Promise<WebAssembly.Module> {
  const compressed = new Response(takeEmbeddedBytes("wasm")).body;
  const response = new Response(compressed?.pipeThrough(new DecompressionStream("gzip")), {
    headers: { "Content-Type": "application/wasm" },
  });
  return WebAssembly.compileStreaming(response);
}

/**
 * Returns at once, so that the first worker starts while the page prepares the rest. The library
 * follows this script in the page, and exists only when `documentParsed` has resolved.
 */
export function loadRuntimeAssets(documentParsed: Promise<unknown>): RuntimeAssets {
  const workerScript = new Blob([takeEmbeddedBytes("worker")], { type: "text/javascript" });
  return {
    workerUrl: URL.createObjectURL(workerScript),
    wasmModule: Promise.resolve().then(compileEmbeddedWasm),
    library: documentParsed.then(() => takeEmbeddedBytes("library")),
  };
}
