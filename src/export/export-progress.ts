import { yieldToEventLoop } from "@/utils/event-loop";

export class ExportCancelledError extends Error {
  constructor() {
    super("The export was cancelled through its abort signal");
  }
}

export interface ExportControl {
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Adds `stepCount` completed steps. Rejects with `ExportCancelledError` after a cancellation. */
export type ProgressReporter = (stepCount: number) => Promise<void>;

export function createProgressReporter(
  totalStepCount: number,
  { signal, onProgress }: ExportControl,
): ProgressReporter {
  let completedStepCount = 0;
  return async (stepCount) => {
    completedStepCount += stepCount;
    onProgress(completedStepCount / Math.max(totalStepCount, completedStepCount, 1));
    await yieldToEventLoop();
    if (signal.aborted) throw new ExportCancelledError();
  };
}
