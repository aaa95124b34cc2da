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

function decompressEmbeddedFile(elementId: string, contentType: string): Response {
  const stream = new Response(takeEmbeddedBytes(elementId)).body;
  return new Response(stream?.pipeThrough(new DecompressionStream("gzip")), {
    headers: { "Content-Type": contentType },
  });
}

/** The library follows this script in the page, so compilation overlaps with its parsing. */
export async function loadRuntimeAssets(documentParsed: Promise<unknown>): Promise<RuntimeAssets> {
  const wasmModule = WebAssembly.compileStreaming(
    decompressEmbeddedFile("wasm", "application/wasm"),
  );
  const workerScript = await decompressEmbeddedFile("worker", "text/javascript").blob();
  return {
    workerUrl: URL.createObjectURL(workerScript),
    wasmModule,
    library: documentParsed.then(() => takeEmbeddedBytes("library")),
  };
}
