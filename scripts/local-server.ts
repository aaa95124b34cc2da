import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import { z } from "zod";

export interface LocalServer {
  url: string;
  close: () => void;
}

/** Listens on a free loopback port. */
export async function startLocalServer(listener: RequestListener): Promise<LocalServer> {
  const server = createServer(listener);
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = z.object({ port: z.number() }).parse(server.address());
  return { url: `http://127.0.0.1:${port}`, close: () => server.close().closeAllConnections() };
}
