import { EventEmitter } from "node:events";

import { connectLiveUpdates, UNAUTHORIZED_CLOSE_CODE } from "../live-updates";

let sockets: FakeSocket[];

class FakeSocket extends EventEmitter {
  readonly url: string;
  addEventListener = this.on;
  send = jest.fn();
  close = jest.fn(() => this.emit("close", { code: 1000 }));

  constructor(url: string) {
    super();
    this.url = url;
    sockets.push(this);
  }
}

function connectFakeSocket() {
  const requestSync = jest.fn();
  const getSessionToken = jest.fn(() => "first-token");
  const server = { baseUrl: "https://example.com/api/", Socket: FakeSocket };
  const disconnect = connectLiveUpdates({ server, getSessionToken, requestSync });
  return { requestSync, getSessionToken, disconnect };
}

/** Drops the latest socket and returns the time until the next one opens. */
function measureReconnectDelay() {
  const startMs = Date.now();
  sockets.at(-1)?.emit("close", { code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it("opens a URL without the session token", () => {
  connectFakeSocket();

  expect(sockets[0].url).toBe("wss://example.com/api/sync/events");
});

it("sends the session token as the first message", () => {
  connectFakeSocket();

  sockets[0].emit("open");

  expect(sockets[0].send.mock.calls).toEqual([["first-token"]]);
});

it("requests a sync when the server announces a write", () => {
  const { requestSync } = connectFakeSocket();

  sockets[0].emit("message", { data: "pull" });

  expect(requestSync).toHaveBeenCalledTimes(1);
});

it("doubles the delay after each failed connection", () => {
  connectFakeSocket();

  const delays = Array.from({ length: 3 }, measureReconnectDelay);

  expect(delays).toEqual([1000, 2000, 4000]);
});

it("resets the delay once the server has accepted the token", () => {
  connectFakeSocket();
  measureReconnectDelay();

  sockets[1].emit("message", { data: "pull" });

  expect(measureReconnectDelay()).toBe(1000);
});

it("reconnects with the token that a sync refreshed after a refusal", () => {
  const { getSessionToken, requestSync } = connectFakeSocket();
  requestSync.mockImplementation(() => getSessionToken.mockReturnValue("second-token"));

  sockets[0].emit("close", { code: UNAUTHORIZED_CLOSE_CODE });
  jest.advanceTimersToNextTimer();
  sockets[1].emit("open");

  expect(sockets[1].send).toHaveBeenCalledWith("second-token");
});

it("closes the socket on disconnect", () => {
  const { disconnect } = connectFakeSocket();

  disconnect();

  expect(sockets[0].close).toHaveBeenCalled();
});

it("schedules no reconnection on disconnect", () => {
  const { disconnect } = connectFakeSocket();

  disconnect();

  expect(jest.getTimerCount()).toBe(0);
});

it("cancels a due reconnection on disconnect", () => {
  const { disconnect } = connectFakeSocket();
  sockets[0].emit("close", { code: 1006 });

  disconnect();

  expect(jest.getTimerCount()).toBe(0);
});
