import { useEffect } from "react";

import { useAdapters } from "@/adapters/adapters-context";

import { useRunningTimers } from "./use-time-entries";

const LOCK_TAG = "timer";

/** Keeps the screen awake while any timer runs. */
export function useTimerKeepAwake(): void {
  const { keepAwake } = useAdapters();
  const { data: timers = [] } = useRunningTimers();
  const isTimerRunning = timers.length > 0;

  useEffect(() => {
    if (isTimerRunning) return keepAwake.acquireLock(LOCK_TAG);
  }, [isTimerRunning, keepAwake]);
}
