import { defineConfig } from "vitest/config";
import rootConfig from "../../vitest.config.mts";

export default defineConfig({
  resolve: rootConfig.resolve,
  test: { include: ["e2e/webkit/*.test.ts"], testTimeout: 120_000, hookTimeout: 120_000 },
});
