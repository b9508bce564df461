import type { Server } from "node:http";

import { type WebSocket, WebSocketServer } from "ws";

import type { Account, BackendState } from "./state";
import type { Switches } from "./switches";

export const UNAUTHORIZED_CLOSE_CODE = 4401;
const PULL_MESSAGE = "pull";

/** Serves `/sync/events` on `server`. Returns a function that drops the open sockets. */
export function serveEvents(server: Server, state: BackendState, switches: Switches): () => void {
  const socketServer = new WebSocketServer({
    server,
    path: "/sync/events",
    verifyClient: () => !switches.isUnavailable,
  });

  function authenticateSocket(socket: WebSocket, sessionToken: string): void {
    const session = state.sessionsBySessionToken.get(sessionToken);
    if (!session || session.isRevoked || switches.isUnauthorized) {
      socket.close(UNAUTHORIZED_CLOSE_CODE);
      return;
    }
    session.sockets.add(socket);
    socket.on("close", () => session.sockets.delete(socket));
    socket.send(PULL_MESSAGE);
  }

  socketServer.on("connection", (socket) => {
    socket.once("message", (message) => authenticateSocket(socket, String(message)));
  });

  return () => socketServer.clients.forEach((socket) => socket.terminate());
}

export function broadcastPull(account: Account): void {
  for (const session of account.sessions) {
    session.sockets.forEach((socket) => socket.send(PULL_MESSAGE));
  }
}
