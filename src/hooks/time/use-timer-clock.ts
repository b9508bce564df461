import { useEffect, useState } from "react";
import { AppState } from "react-native";

import type { Instant } from "@/domain/dates";

const TICK_INTERVALS_MS = { second: 1000, minute: 60_000 };

/**
 * Returns the current time, and re-renders the caller at each whole `unit` after `timerStart`.
 * It does not tick while `timerStart` is undefined.
 */
export function useTimerClock(
  timerStart: Instant | undefined,
  unit: keyof typeof TICK_INTERVALS_MS,
): Instant {
  const [now, setNow] = useState(() => new Date().toISOString());

  useEffect(() => {
    if (timerStart === undefined) return;
    const startMs = Date.parse(timerStart);
    const intervalMs = TICK_INTERVALS_MS[unit];
    let timeout = setTimeout(refreshNow, 0);

    function refreshNow() {
      setNow(new Date().toISOString());
      clearTimeout(timeout);
      timeout = setTimeout(refreshNow, intervalMs - ((Date.now() - startMs) % intervalMs));
    }

    // Timeouts are suspended in the background.
    const subscription = AppState.addEventListener("change", refreshNow);
    return () => {
      clearTimeout(timeout);
      subscription.remove();
    };
  }, [timerStart, unit]);

  return now;
}
