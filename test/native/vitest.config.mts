import { defineConfig } from "vitest/config";

export default defineConfig({
  test: { root: import.meta.dirname, hookTimeout: 900_000, fileParallelism: false },
});
