import { setTimeout as sleep } from "node:timers/promises";
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { runtimeSuite } from "../runtime/runtime-suite";
import { assertNextRunWorks, runCode, waitForOutput } from "../runtime/scenario";
import { launchWebKitRunner } from "./webkit-runner";

const SAMPLE_DURATION_MS = 1000;
/** Polling through WebDriver keeps the browser slightly busy; one looping worker adds a core. */
const IDLE_CORE_SHARE = 0.2;

let webKit: Awaited<ReturnType<typeof launchWebKitRunner>>;

beforeAll(async () => {
  webKit = await launchWebKitRunner();
});
afterEach(() => webKit.runner.stop());
afterAll(() => webKit.close());

async function measureCoreShare() {
  const startMs = webKit.readCpuTimeMs();
  await sleep(SAMPLE_DURATION_MS);
  return Math.abs(webKit.readCpuTimeMs() - startMs) / SAMPLE_DURATION_MS;
}

for (const scenario of runtimeSuite) {
  test(scenario.name, () => scenario.run(webKit.runner));
}

test.each(["while True: pass", "sum(range(10**11))"])(
  "Stop returns the CPU to idle during `%s`",
  async (statement) => {
    void runCode(webKit.runner, `print("busy")\n${statement}`);
    await waitForOutput(webKit.runner, "busy\n");
    await expect.poll(measureCoreShare, { timeout: 20_000 }).toBeGreaterThan(IDLE_CORE_SHARE);

    webKit.runner.stop();

    await expect.poll(measureCoreShare, { timeout: 45_000 }).toBeLessThan(IDLE_CORE_SHARE);
    await assertNextRunWorks(webKit.runner);
  },
);

test("a sleeping program leaves the CPU idle", async () => {
  void runCode(webKit.runner, 'import time\nprint("asleep")\ntime.sleep(600)');
  await waitForOutput(webKit.runner, "asleep\n");
  await expect.poll(measureCoreShare, { timeout: 45_000 }).toBeLessThan(IDLE_CORE_SHARE);
});
