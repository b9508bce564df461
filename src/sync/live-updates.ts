import type { ServerAdapter, ServerSocket } from "@/adapters/server/server-adapter";

import { calculateRetryDelay } from "./sync-scheduler";

export const UNAUTHORIZED_CLOSE_CODE = 4401;
const PULL_MESSAGE = "pull";

interface LiveUpdateOptions {
  server: ServerAdapter;
  getSessionToken: () => string;
  requestSync: () => void;
}

/**
 * Requests a sync whenever the server announces a write, and reconnects with backoff. The server
 * announces one on each connection, so a gap loses nothing. Returns the disconnect function.
 */
export function connectLiveUpdates({
  server: { baseUrl, Socket = WebSocket },
  getSessionToken,
  requestSync,
}: LiveUpdateOptions): () => void {
  const url = `${baseUrl.replace(/^http/, "ws").replace(/\/$/, "")}/sync/events`;
  let socket: ServerSocket;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isDisconnected = false;

  function handleMessage({ data }: { data?: unknown }): void {
    if (data === PULL_MESSAGE) {
      failureCount = 0;
      requestSync();
    }
  }

  function handleClose({ code }: { code?: number }): void {
    if (isDisconnected) {
      return;
    }
    if (code === UNAUTHORIZED_CLOSE_CODE) {
      // The sync refreshes an expired token for the next attempt, or finds the session revoked.
      requestSync();
    }
    failureCount += 1;
    retryTimer = setTimeout(openSocket, calculateRetryDelay(failureCount, Math.random()));
  }

  function openSocket(): void {
    socket = new Socket(url);
    // The token is a message because URLs end up in proxy logs.
    socket.addEventListener("open", () => socket.send(getSessionToken()));
    socket.addEventListener("message", handleMessage);
    socket.addEventListener("close", handleClose);
    // A close event follows every error.
    socket.addEventListener("error", () => undefined);
  }

  openSocket();
  return () => {
    isDisconnected = true;
    clearTimeout(retryTimer);
    socket.close();
  };
}
