import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { z } from "zod";
import { WebViewRunner } from "@/runner/web-view-runner";
import { PYTHON_PAGE_PATH } from "../../scripts/python/python-page";
import { startWebKitSession } from "./webkit-session";

/** WebDriver cannot inject a script before the page's own, so a copy of the page includes it. */
const BRIDGE_ELEMENT = `<script>
  window.outbox = [];
  window.ReactNativeWebView = { postMessage(text) { outbox.push(text); window.onOutbox?.(); } };
</script>`;

/** WebDriver runs one command at a time, so each call delivers messages and briefly waits. */
const EXCHANGE_SCRIPT = `
  const [messages, resolve] = arguments;
  const timer = setTimeout(() => window.onOutbox(), 20);
  window.onOutbox = () => {
    window.onOutbox = null;
    clearTimeout(timer);
    resolve(outbox.splice(0));
  };
  messages.forEach((data) => window.dispatchEvent(new MessageEvent("message", { data })));
  if (outbox.length > 0) window.onOutbox?.();
`;

export async function launchWebKitRunner() {
  const directory = await mkdtemp(path.join(tmpdir(), "pynook-webkit-"));
  const pagePath = path.join(directory, "python.html");
  const html = await readFile(PYTHON_PAGE_PATH, "utf8");
  await writeFile(pagePath, html.replace("<body>", `<body>${BRIDGE_ELEMENT}`));
  const session = await startWebKitSession();

  let pendingMessages: string[] = [];
  let isLoadRequested = false;
  let isClosing = false;
  const runner = new WebViewRunner({
    load() {
      isLoadRequested = true;
      pendingMessages = [];
    },
    postMessage: (message) => pendingMessages.push(message),
  });

  /** Destroys the web view and creates another, as the app's remount does. */
  async function replaceWindow() {
    const { handle } = z
      .object({ handle: z.string() })
      .parse(await session.send("POST", "/window/new", {}));
    await session.send("DELETE", "/window");
    await session.send("POST", "/window", { handle });
    await session.send("POST", "/url", { url: pathToFileURL(pagePath).href });
  }

  async function exchangeMessages() {
    while (!isClosing) {
      if (isLoadRequested) {
        isLoadRequested = false;
        await replaceWindow();
      }
      const body = { script: EXCHANGE_SCRIPT, args: [pendingMessages.splice(0)] };
      const messages = z
        .array(z.string())
        .parse(await session.send("POST", "/execute/async", body));
      messages.forEach((message) => isLoadRequested || runner.handleMessage(message));
    }
  }

  runner.preload();
  const exchange = exchangeMessages();
  return {
    runner,
    readCpuTimeMs: session.readCpuTimeMs,
    async close() {
      isClosing = true;
      await exchange.finally(session.close);
      await rm(directory, { recursive: true });
    },
  };
}
