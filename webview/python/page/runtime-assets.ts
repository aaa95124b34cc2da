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

/** The page dispatches `parsed:ID` after each embedded file. */
async function waitForEmbeddedBytes(elementId: string): Promise<Uint8Array<ArrayBuffer>> {
  await new Promise((resolve) => addEventListener(`parsed:${elementId}`, resolve));
  return takeEmbeddedBytes(elementId);
}

async function compileEmbeddedWasm(): Promise<WebAssembly.Module> {
  const compressed = new Response(await waitForEmbeddedBytes("wasm")).body;
  const response = new Response(compressed?.pipeThrough(new DecompressionStream("gzip")), {
    headers: { "Content-Type": "application/wasm" },
  });
  return WebAssembly.compileStreaming(response);
}

/** The large files follow this script, so the first worker starts while they are parsed. */
export function loadRuntimeAssets(): RuntimeAssets {
  const workerScript = new Blob([takeEmbeddedBytes("worker")], { type: "text/javascript" });
  return {
    workerUrl: URL.createObjectURL(workerScript),
    wasmModule: compileEmbeddedWasm(),
    library: waitForEmbeddedBytes("library"),
  };
}
