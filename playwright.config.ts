import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  testMatch: "**/*.spec.ts",
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: process.env.CI ? "dot" : "list",
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
    permissions: ["clipboard-read", "clipboard-write"],
  },
});
