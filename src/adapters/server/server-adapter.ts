import type { AxiosAdapter } from "axios";

/** The part of the WebSocket API that the app uses. */
export interface ServerSocket {
  addEventListener(type: "open" | "error", listener: () => void): void;
  addEventListener(type: "message", listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: "close", listener: (event: { code?: number }) => void): void;
  send(text: string): void;
  close(): void;
}

export interface ServerAdapter {
  baseUrl: string;
  /** Replaces axios's transport in a runtime that has no XMLHttpRequest. */
  httpAdapter?: AxiosAdapter;
  /** Replaces the global WebSocket in a runtime that has none. */
  Socket?: new (url: string) => ServerSocket;
}
