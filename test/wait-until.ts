import { setTimeout as waitForTimeout } from "node:timers/promises";

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<T>(getValue: () => T | Promise<T>): Promise<NonNullable<T>> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await waitForTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`getValue returned no truthy value within ${TIMEOUT_MS} ms`);
}
