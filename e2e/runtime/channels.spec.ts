import { test } from "@playwright/test";
import { openBrowserRunner, type BrowserRunner } from "../../scripts/browser-runner";
import { INPUT_CHANNEL_NAMES } from "../../scripts/python/page-setup";
import { runtimeSuite } from "./runtime-suite";

for (const channel of INPUT_CHANNEL_NAMES) {
  test.describe(`the ${channel} channel`, () => {
    let browserRunner: BrowserRunner;

    test.beforeAll(async ({ browser }) => {
      browserRunner = await openBrowserRunner(browser, { channel });
    });
    test.afterEach(() => browserRunner.runner.stop());
    test.afterAll(() => browserRunner.close());

    for (const scenario of runtimeSuite) {
      test(scenario.name, () => scenario.run(browserRunner.runner));
    }
  });
}
