import { expect, test as base, type Browser } from "@playwright/test";
import { execFileSync } from "node:child_process";
import { pathToFileURL } from "node:url";
import { LOAD_FAILED_LINE, PAGE_TERMINATED_LINE, CRASHED_LINE } from "@/runner/system-lines";
import {
  launchBrowserRunner,
  type BrowserRunner,
  type BrowserRunnerOptions,
} from "../../scripts/browser-runner";
import { PYTHON_PAGE_PATH } from "../../scripts/python/python-page";
import { assertNextRunWorks, runCode, stopAfterOutput, waitForOutput } from "./scenario";

const MEGABYTE = 1024 * 1024;
const LOOP = 'print("looping")\nwhile True: pass';

// Each test has its own browser, so that it can measure and end the page's process.
const test = base.extend<{ launch: (options?: BrowserRunnerOptions) => Promise<BrowserRunner> }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright requires this parameter's form.
  async launch({}, provide) {
    let browserRunner: BrowserRunner | undefined;
    await provide(async (options) => (browserRunner = await launchBrowserRunner(options)));
    await browserRunner?.close();
  },
});

async function listRendererIds(browser: Browser | null) {
  const session = await browser?.newBrowserCDPSession();
  const { processInfo = [] } = (await session?.send("SystemInfo.getProcessInfo")) ?? {};
  return processInfo.filter(({ type }) => type === "renderer").map(({ id }) => id);
}

async function measureRendererBytes({ context }: BrowserRunner) {
  const processIds = await listRendererIds(context.browser());
  const sizes = execFileSync("ps", ["-o", "rss=", "-p", processIds.join()], { encoding: "utf8" });
  return Math.max(...sizes.trim().split(/\s+/).map(Number)) * 1024;
}

/** Otherwise the size depends on when the engine last collected the runs' garbage. */
async function collectGarbage({ context }: BrowserRunner) {
  const [page] = context.pages();
  await Promise.all([page, ...page.workers()].map((realm) => realm.evaluate("gc()")));
}

test("the phone's asset boots from file: without the network, SharedArrayBuffer or JSPI", async ({
  launch,
}) => {
  const { runner, context } = await launch({
    channel: "replay",
    contextOptions: { offline: true },
  });
  const requestedUrls: string[] = [];
  context.on("request", (request) => requestedUrls.push(request.url()));

  const result = await runCode(runner, 'n = input("Name? "); print("Hi " + n)', {
    stdinProvider: async () => "Ana",
  });

  expect(result).toMatchObject({ status: "finished", prompts: ["Name? "], stdout: "Hi Ana\n" });
  expect(requestedUrls.filter((url) => !url.startsWith("blob:"))).toEqual([
    pathToFileURL(PYTHON_PAGE_PATH).href,
  ]);
  const features = "[typeof SharedArrayBuffer, typeof WebAssembly.Suspending]";
  expect(await context.pages()[0].workers()[0].evaluate(features)).toEqual([
    "undefined",
    "undefined",
  ]);
});

test("input works with an iPhone's user agent on an engine that has JSPI", async ({ launch }) => {
  const { runner } = await launch({ contextOptions: { userAgent: "Mozilla/5.0 (iPhone)" } });

  const result = await runCode(runner, "import sys\nprint(sys.stdin.read())");

  expect(result).toMatchObject({ status: "finished", stdout: "\n" });
});

test("syntax checks keep answering when one is the first request", async ({ launch }) => {
  const { runner } = await launch();

  for (let index = 0; index < 30; index++) {
    expect(await runner.checkSyntax("x = 1")).toBeNull();
  }
});

test("local time is the device's", async ({ launch }) => {
  const { runner } = await launch({ contextOptions: { timezoneId: "Asia/Kolkata" } });

  const code = "from datetime import datetime\nprint(datetime.fromtimestamp(0).astimezone())";

  expect((await runCode(runner, code)).stdout).toBe("1970-01-01 05:30:00+05:30\n");
});

test("a worker that cannot start ends the run with a system line", async ({ launch }) => {
  const { runner, context } = await launch();
  await context.addInitScript("WebAssembly.compileStreaming = () => Promise.reject(new Error())");

  expect(await runCode(runner, "")).toMatchObject({
    status: "error",
    systemLines: [LOAD_FAILED_LINE],
  });
});

test("a worker that dies ends the run with a system line, and is replaced", async ({ launch }) => {
  const { runner, context } = await launch();
  async function killWorker() {
    await context.pages()[0].workers()[0].evaluate("reportError(new Error('dead'))");
    return new Promise<never>(() => {});
  }

  const result = await runCode(runner, "input()", { stdinProvider: killWorker });

  expect(result).toMatchObject({ status: "error", systemLines: [CRASHED_LINE] });
  await assertNextRunWorks(runner);
});

test("a terminated page process ends the run with a system line, and recovers", async ({
  launch,
}) => {
  const { runner, context } = await launch();
  const completion = runCode(runner, LOOP);
  await waitForOutput(runner, "looping");

  (await listRendererIds(context.browser())).forEach((id) => process.kill(id, "SIGKILL"));

  expect(await completion).toMatchObject({ status: "error", systemLines: [PAGE_TERMINATED_LINE] });
  await assertNextRunWorks(runner);
});

test("repeated Stop keeps at most three workers alive", async ({ launch }) => {
  const { runner, context } = await launch();
  await runCode(runner, "");
  const [page] = context.pages();
  const workerCounts: number[] = [];
  page.on("worker", () => workerCounts.push(page.workers().length));

  for (let index = 0; index < 6; index++) {
    await stopAfterOutput(runner, LOOP, "looping");
  }

  expect(workerCounts.length).toBeGreaterThanOrEqual(4);
  expect(Math.max(...workerCounts)).toBeLessThanOrEqual(3);
});

test("memory is flat over 200 runs", async ({ launch }) => {
  const browserRunner = await launch({ channel: "replay" });
  const code =
    'rows = [bytes(1000) for _ in range(3000)]\nopen("a", "wb").write(bytes(500_000))\ninput()';
  async function runRepeatedly(runCount: number) {
    for (let index = 0; index < runCount; index++) {
      const result = await runCode(browserRunner.runner, code, { stdinProvider: async () => "" });
      expect(result.status).toBe("finished");
    }
  }
  // The process grows once, by about 40 MB, during the first 80 runs.
  await runRepeatedly(100);
  const sizes: number[] = [];

  for (let index = 0; index < 20; index++) {
    await runRepeatedly(10);
    await collectGarbage(browserRunner);
    sizes.push(await measureRendererBytes(browserRunner));
  }

  const growthBytes = Math.min(...sizes.slice(-5)) - Math.max(...sizes.slice(0, 5));
  expect(growthBytes).toBeLessThan(40 * MEGABYTE);
});

test("memory is flat while a program prints without end", async ({ launch }) => {
  const browserRunner = await launch();
  const { runner } = browserRunner;
  const sizes: number[] = [];
  runner.run(
    [{ fileName: "main.py", content: 'while True: print("x" * 999, end="")' }],
    "main.py",
    async () => null,
  );
  await new Promise((resolve) => runner.subscribe("linesDropped", resolve));

  for (let index = 0; index < 16; index++) {
    await browserRunner.context.pages()[0].waitForTimeout(500);
    sizes.push(await measureRendererBytes(browserRunner));
  }

  expect(Math.min(...sizes.slice(-4)) - Math.max(...sizes.slice(0, 4))).toBeLessThan(40 * MEGABYTE);
});
