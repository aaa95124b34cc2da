import { readFile } from "node:fs/promises";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { readCachedBuild, writeFileAtomically } from "../python/build-cache";
import { buildPythonLibrary, PYODIDE_DIRECTORY } from "../python/python-library";
import { PYTHON_PAGE_PATH } from "../python/python-page";
import { bundleScript, renderHtmlPage } from "./html-page";

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; worker-src blob:; style-src 'unsafe-inline'";

function embedFile(elementId: string, bytes: Uint8Array): string {
  const base64 = Buffer.from(bytes).toString("base64");
  return `<script type="application/octet-stream" id="${elementId}">${base64}</script>
<script>dispatchEvent(new Event("parsed:${elementId}"))</script>`;
}

export async function buildPythonPage(): Promise<void> {
  const wasm = await readFile(path.join(PYODIDE_DIRECTORY, "pyodide.asm.wasm"));
  // A module worker cannot be created from a blob on a file: page, so this is a classic script.
  const workerScript = await bundleScript("webview/python/worker/main.ts", {
    define: { "import.meta.url": '"file:///"' },
    external: ["node:*", "ws"],
    logLevel: "error",
  });
  const elements = [
    embedFile("worker", Buffer.from(workerScript)),
    `<script>${await bundleScript("webview/python/page/main.ts")}</script>`,
    embedFile("wasm", await readCachedBuild("wasm", [wasm], async () => gzipSync(wasm))),
    embedFile("library", await buildPythonLibrary()),
  ];
  const html = renderHtmlPage({
    title: "Python",
    contentSecurityPolicy: CONTENT_SECURITY_POLICY,
    style: "",
    body: elements.join(""),
    // The page's script is among the elements, where it runs before the large files are parsed.
    script: "",
  });
  await writeFileAtomically(PYTHON_PAGE_PATH, html);
}
