import sirv from "sirv";
import { type LocalServer, startLocalServer } from "./local-server";
import { PREVIEW_DIRECTORY } from "./project-paths";

/**
 * Serves the exported preview without cross-origin isolation, as a phone has none.
 * PREVIEW_URL selects a running `npm run dev` instead.
 */
export async function startPreviewServer(): Promise<LocalServer> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, close: () => undefined };
  }
  return startLocalServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true }));
}
