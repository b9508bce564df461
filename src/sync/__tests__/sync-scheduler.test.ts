import { ApiError, ConnectionError, SessionExpiredError } from "@/api/api-error";

import {
  calculateRetryDelay,
  MAX_RETRY_DELAY_MS,
  MIN_RETRY_DELAY_MS,
  POLL_INTERVAL_MS,
  SyncScheduler,
  WRITE_DELAY_MS,
} from "../sync-scheduler";

let runSync: jest.Mock;
let scheduler: SyncScheduler;

beforeEach(() => {
  jest.useFakeTimers();
  runSync = jest.fn().mockResolvedValue(undefined);
  scheduler = new SyncScheduler(runSync);
});
afterEach(() => jest.useRealTimers());

async function connectNetwork() {
  scheduler.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
}

function getPhase() {
  return scheduler.store.getState().phase;
}

it("does not run while offline", async () => {
  scheduler.setOnline(false);

  await scheduler.requestSync();

  expect(runSync).not.toHaveBeenCalled();
  expect(getPhase()).toBe("offline");
});

it("runs when the device comes online", async () => {
  await connectNetwork();

  expect(runSync).toHaveBeenCalledTimes(1);
  expect(getPhase()).toBe("idle");
});

it("runs once for writes in quick succession", async () => {
  await connectNetwork();

  scheduler.scheduleSync();
  scheduler.scheduleSync();
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  expect(runSync).toHaveBeenCalledTimes(2);
});

it("polls while idle", async () => {
  await connectNetwork();

  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(runSync).toHaveBeenCalledTimes(2);
});

it("serves the requests made during a run with one more run", async () => {
  scheduler.setOnline(true);

  await Promise.all([scheduler.requestSync(), scheduler.requestSync()]);

  expect(runSync).toHaveBeenCalledTimes(2);
});

it("enters the phase failed when a run fails", async () => {
  runSync.mockRejectedValueOnce(new ConnectionError("Timeout"));

  await connectNetwork();

  expect(getPhase()).toBe("failed");
});

it("retries after a failure", async () => {
  runSync.mockRejectedValueOnce(new ConnectionError("Timeout"));
  await connectNetwork();

  await jest.advanceTimersByTimeAsync(2 * MIN_RETRY_DELAY_MS);

  expect(getPhase()).toBe("idle");
});

it("does not shorten a retry delay for a write", async () => {
  runSync.mockRejectedValue(new ConnectionError("Timeout"));
  await connectNetwork();

  scheduler.scheduleSync();
  await jest.advanceTimersByTimeAsync(WRITE_DELAY_MS);

  expect(runSync).toHaveBeenCalledTimes(1);
});

it.each([
  ["sessionExpired", new SessionExpiredError()],
  ["updateRequired", new ApiError(426, "upgrade_required", "X-Schema-Version is too low")],
])("does not retry in phase %s", async (expectedPhase, error) => {
  runSync.mockRejectedValue(error);
  await connectNetwork();

  await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);

  expect(runSync).toHaveBeenCalledTimes(1);
  expect(getPhase()).toBe(expectedPhase);
});

it("leaves no timer when stopped during a run", async () => {
  scheduler.setOnline(true);

  await scheduler.stop();

  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  [1, 0, 1000],
  [1, 1, 2000],
  [3, 0, 4000],
  [2000, 1, MAX_RETRY_DELAY_MS],
])("after %d failures with jitter %d waits %d ms", (failureCount, randomFraction, expectedMs) => {
  expect(calculateRetryDelay(failureCount, randomFraction)).toBe(expectedMs);
});
