import {
  chromium,
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import type { PythonRunner } from "@/runner/python-runner";
import { WebViewRunner } from "@/runner/web-view-runner";
import type { InputChannelName } from "../webview/python/worker-protocol";
import { getChromiumLaunchOptions } from "./chromium";
import { locatePage, REMOVE_BLOCKING_FEATURES_SCRIPT } from "./python/page-setup";

export interface BrowserRunnerOptions {
  /** Defaults to the channel that the page detects on a file: URL, as on a current Android. */
  channel?: InputChannelName;
  contextOptions?: BrowserContextOptions;
}

export interface BrowserRunner {
  runner: PythonRunner;
  /** Its only page is the runner's, which is opened by the first run or syntax check. */
  context: BrowserContext;
  close: () => Promise<void>;
}

const BRIDGE_SCRIPT =
  "window.ReactNativeWebView = { postMessage: (text) => void sendToNode(text) }";

/** Drives the built Python page, in a new context of `browser`, with the app's own runner. */
export async function openBrowserRunner(
  browser: Browser,
  options: BrowserRunnerOptions = {},
): Promise<BrowserRunner> {
  const location = await locatePage(options.channel);
  const context = await browser.newContext(options.contextOptions);
  let currentPage: Page | null = null;

  async function loadPage(): Promise<void> {
    const previousPage = currentPage;
    currentPage = null;
    await previousPage?.close();
    currentPage = await context.newPage();
    currentPage.on("crash", runner.handleTermination);
    await currentPage.goto(location.url);
  }

  const runner = new WebViewRunner({
    load: () => void loadPage().catch(runner.handleLoadError),
    postMessage(message) {
      const event = `new MessageEvent("message", { data: ${JSON.stringify(message)} })`;
      // A message to a page that has just closed is lost, as it is in a WebView.
      currentPage?.evaluate(`void window.dispatchEvent(${event})`).catch(() => {});
    },
  });

  await context.exposeBinding("sendToNode", ({ page }, message: string) => {
    if (page === currentPage) {
      runner.handleMessage(message);
    }
  });
  await context.addInitScript(BRIDGE_SCRIPT);
  if (options.channel === "replay") {
    await context.addInitScript(REMOVE_BLOCKING_FEATURES_SCRIPT);
  }

  return {
    runner,
    context,
    async close() {
      runner.stop();
      await context.close();
      location.close();
    },
  };
}

/** The same as `openBrowserRunner`, in a headless Chromium of its own. */
export async function launchBrowserRunner(options?: BrowserRunnerOptions): Promise<BrowserRunner> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const browserRunner = await openBrowserRunner(browser, options);
  return {
    ...browserRunner,
    async close() {
      await browserRunner.close();
      await browser.close();
    },
  };
}
