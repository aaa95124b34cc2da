import { defineConfig } from "@playwright/test";
import baseConfig from "../playwright.config";

process.env.SCREENSHOTS = "1";

export default defineConfig(baseConfig, {
  testDir: "screens",
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
});
