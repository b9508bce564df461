import { once } from "node:events";
import type { Server } from "node:http";
import { type AddressInfo, createServer } from "node:net";

import type { Express } from "express";

const LOOPBACK_HOST = "127.0.0.1";

export interface LoopbackServer {
  server: Server;
  url: string;
  close(): Promise<void>;
}

/** Port 0 takes a free port. */
export async function listenOnLoopback(app: Express, port = 0): Promise<LoopbackServer> {
  const server = app.listen(port, LOOPBACK_HOST);
  await once(server, "listening");
  return {
    server,
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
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
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}
