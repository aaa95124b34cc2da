import { readFile } from "node:fs/promises";
import { pathToFileURL } from "node:url";
import type { InputChannelName } from "../../webview/python/worker-protocol";
import { startLocalServer, type LocalServer } from "../local-server";
import { PYTHON_PAGE_PATH } from "./python-page";

export const INPUT_CHANNEL_NAMES = ["shared-buffer", "jspi", "replay"] as const;

const REMOVE_FEATURES = `
delete self.SharedArrayBuffer;
delete WebAssembly.Suspending;
delete WebAssembly.promising;
`;

/** Makes the page and its workers as limited as an iPhone's WebView. */
export const REMOVE_BLOCKING_FEATURES_SCRIPT = `{
  ${REMOVE_FEATURES}
  const createObjectURL = URL.createObjectURL;
  URL.createObjectURL = (blob) =>
    createObjectURL(new Blob([${JSON.stringify(REMOVE_FEATURES)}, blob], { type: blob.type }));
}`;

/** Only `shared-buffer` needs a server, for the headers that make a page cross-origin isolated. */
export async function locatePage(channel: InputChannelName | undefined): Promise<LocalServer> {
  if (channel !== "shared-buffer") {
    return { url: pathToFileURL(PYTHON_PAGE_PATH).href, close() {} };
  }
  const html = await readFile(PYTHON_PAGE_PATH);
  return startLocalServer((_request, response) => {
    response.writeHead(200, {
      "Content-Type": "text/html",
      "Cross-Origin-Opener-Policy": "same-origin",
      "Cross-Origin-Embedder-Policy": "require-corp",
    });
    response.end(html);
  });
}
