import dayjs from "dayjs";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { type LocalDate, toLocalDate } from "@/domain/dates";

function getToday(): LocalDate {
  return toLocalDate(new Date());
}

function subscribeToDateChange(onChange: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  function scheduleMidnightRefresh(): void {
    const now = dayjs();
    clearTimeout(timeout);
    timeout = setTimeout(refreshDate, now.add(1, "day").startOf("day").diff(now));
  }

  function refreshDate(): void {
    onChange();
    scheduleMidnightRefresh();
  }

  scheduleMidnightRefresh();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener("change", refreshDate);

  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

/** Returns the local date, and re-renders the caller when it changes. */
export function useToday(): LocalDate {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}
