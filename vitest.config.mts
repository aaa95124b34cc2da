import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

function resolveFromRoot(path: string): string {
  return fileURLToPath(new URL(path, import.meta.url));
}

export default defineConfig({
  resolve: {
    alias: {
      "@": resolveFromRoot("src"),
      "@generated": resolveFromRoot("generated"),
      "@test": resolveFromRoot("test"),
    },
  },
  test: {
    include: ["{src,webview,scripts,dev,test}/**/*.test.ts"],
    exclude: ["test/native/**"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
