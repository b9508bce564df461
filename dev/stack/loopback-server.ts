import { once } from "node:events";
import type { Server } from "node:http";
import { createServer } from "node:net";

import type { Express } from "express";

export const LOOPBACK_HOST = "127.0.0.1";

interface LoopbackServer {
  server: Server;
  url: string;
  close(): Promise<void>;
}

export function getListeningPort(server: Pick<Server, "address">): number {
  const address = server.address();
  if (address === null || typeof address === "string") {
    throw new Error("server is not listening on a TCP port");
  }
  return address.port;
}

/** Port 0 takes a free port. */
export async function listenOnLoopback(app: Express, port = 0): Promise<LoopbackServer> {
  const server = app.listen(port, LOOPBACK_HOST);
  await once(server, "listening");
  return {
    server,
    url: `http://${LOOPBACK_HOST}:${getListeningPort(server)}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}

/** Binds and releases `requestedPort`, and returns it. Port 0 requests any free port. */
export async function probePort(requestedPort: number): Promise<number> {
  const server = createServer().listen(requestedPort, LOOPBACK_HOST);
  await once(server, "listening");
  const port = getListeningPort(server);
  await once(server.close(), "close");
  return port;
}
