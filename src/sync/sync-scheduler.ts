import { createStore, type StoreApi } from "zustand/vanilla";

import { hasErrorCode, SessionExpiredError } from "@/api/api-error";

/** Saves that follow each other within this time go out in one push. */
export const WRITE_DELAY_MS = 300;
export const POLL_INTERVAL_MS = 60_000;
export const MIN_RETRY_DELAY_MS = 1000;
export const MAX_RETRY_DELAY_MS = 120_000;

export type SyncPhase =
  "idle" | "syncing" | "offline" | "failed" | "sessionExpired" | "updateRequired";

export interface SchedulerState {
  phase: SyncPhase;
  /** Why the last run failed. */
  error?: unknown;
}

/** Doubles with each failure. Half of it is random, so devices do not all retry at once. */
export function calculateRetryDelay(failureCount: number, randomFraction: number): number {
  const upperBoundMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return (upperBoundMs / 2) * (1 + randomFraction);
}

function getFailurePhase(error: unknown): SyncPhase {
  if (error instanceof SessionExpiredError) {
    return "sessionExpired";
  }
  return hasErrorCode(error, "upgrade_required") ? "updateRequired" : "failed";
}

/** Decides when `runSync` is called. Runs never overlap, and none starts before `setOnline(true)`. */
export class SyncScheduler {
  readonly store: StoreApi<SchedulerState> = createStore<SchedulerState>(() => ({
    phase: "offline",
  }));

  private readonly runSync: () => Promise<void>;
  private isOnline = false;
  private isStopped = false;
  private isRunRequested = false;
  private failureCount = 0;
  private runningLoop: Promise<void> | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(runSync: () => Promise<void>) {
    this.runSync = runSync;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (isOnline) {
      this.failureCount = 0;
      void this.requestSync();
    } else if (!this.isStopped) {
      this.setState({ phase: "offline" });
    }
  }

  /** Syncs now, or again after the current run. Resolves when that ends, even if it failed. */
  async requestSync(): Promise<void> {
    if (!this.canRun()) {
      return;
    }
    this.isRunRequested = true;
    this.runningLoop ??= this.runWhileRequested();
    await this.runningLoop;
  }

  /** Syncs shortly after a local write, unless a retry is already due. */
  scheduleSync(): void {
    if (this.runningLoop) {
      this.isRunRequested = true;
    } else if (this.failureCount === 0) {
      this.startTimer(WRITE_DELAY_MS);
    }
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.timer);
    await this.runningLoop;
  }

  private canRun(): boolean {
    return this.isOnline && !this.isStopped;
  }

  private async runWhileRequested(): Promise<void> {
    clearTimeout(this.timer);
    this.setState({ phase: "syncing" });
    try {
      while (this.isRunRequested && this.canRun()) {
        this.isRunRequested = false;
        await this.runSync();
      }
      this.handleSuccess();
    } catch (error) {
      this.handleFailure(error);
    } finally {
      this.runningLoop = undefined;
    }
  }

  private handleSuccess(): void {
    this.failureCount = 0;
    this.setState({ phase: this.isOnline ? "idle" : "offline" });
    this.startTimer(POLL_INTERVAL_MS);
  }

  private handleFailure(error: unknown): void {
    const phase = getFailurePhase(error);
    if (phase !== "failed") {
      // No retry can succeed. Signing in, or launching a newer app, creates a new scheduler.
      this.isStopped = true;
      this.setState({ phase, error });
      return;
    }
    this.failureCount += 1;
    this.setState({ phase: this.isOnline ? "failed" : "offline", error });
    this.startTimer(calculateRetryDelay(this.failureCount, Math.random()));
  }

  private startTimer(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.canRun()) {
      this.timer = setTimeout(() => void this.requestSync(), delayMs);
    }
  }

  private setState(state: SchedulerState): void {
    this.store.setState(state, true);
  }
}
