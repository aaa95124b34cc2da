import { defineConfig } from "@playwright/test";
import baseConfig from "../playwright.config";

process.env.SCREENSHOTS = "1";

export default defineConfig(baseConfig, {
  testDir: ".",
  // The acceptance checks include the one run that waits for the timeout.
  testMatch: ["screens/*.spec.ts", "console/acceptance.spec.ts"],
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
});
