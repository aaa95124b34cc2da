import { toByteArray } from "base64-js";

export interface RuntimeAssets {
  workerUrl: string;
  wasmModule: Promise<WebAssembly.Module>;
  library: Uint8Array;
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

function decompressEmbeddedFile(elementId: string, contentType: string): Response {
  const stream = new Response(takeEmbeddedBytes(elementId)).body;
  return new Response(stream?.pipeThrough(new DecompressionStream("gzip")), {
    headers: { "Content-Type": contentType },
  });
}

export async function loadRuntimeAssets(): Promise<RuntimeAssets> {
  const workerScript = await decompressEmbeddedFile("worker", "text/javascript").blob();
  return {
    workerUrl: URL.createObjectURL(workerScript),
    wasmModule: WebAssembly.compileStreaming(decompressEmbeddedFile("wasm", "application/wasm")),
    library: takeEmbeddedBytes("library"),
  };
}
