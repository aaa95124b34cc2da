import { once } from "node:events";
import { createServer } from "node:http";
import sirv from "sirv";
import { z } from "zod";
import { PREVIEW_DIRECTORY } from "./project-paths";

export interface PreviewServer {
  url: string;
  close(): void;
}

/**
 * Serves the exported preview on a free loopback port, without cross-origin isolation, as a phone
 * has none. PREVIEW_URL selects a running `npm run dev` instead.
 */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) {
    return { url: process.env.PREVIEW_URL, close: () => undefined };
  }
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = z.object({ port: z.number() }).parse(server.address());
  return { url: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() };
}
