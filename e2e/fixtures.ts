import { test as baseTest, expect } from "@playwright/test";
import { startPreviewServer } from "../scripts/preview-server";

/** A test of the preview. It fails on any uncaught error in the app. */
export const test = baseTest.extend<object, { previewUrl: string }>({
  previewUrl: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ previewUrl }, provide) => provide(previewUrl),
  page: async ({ page }, provide) => {
    const errorMessages: string[] = [];
    page.on("pageerror", (error) => errorMessages.push(error.stack ?? error.message));
    await provide(page);
    expect(errorMessages).toEqual([]);
  },
});
