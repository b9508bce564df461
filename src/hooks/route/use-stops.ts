import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import {
  listStops,
  saveRoutePlan,
  type Stop,
  stopTables,
} from "@/database/repositories/route-plans";
import { type LocalDate, toInstant, toLocalTime } from "@/domain/dates";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { useTimerClock } from "@/hooks/time/use-timer-clock";

export function useStops(date: LocalDate): UseQueryResult<Stop[]> {
  // An appointment's status depends on the time.
  const now = useTimerClock(toInstant(date), "minute");
  return useLocalQuery({
    queryKey: ["stops", date, toLocalTime(now)],
    tables: stopTables,
    keepsPreviousData: true,
    queryFn: (reader) => listStops(reader, date, now),
  });
}

export function useSaveRoutePlan(date: LocalDate): UseMutationResult<void, Error, string[]> {
  return useLocalMutation((tx, stopIds: string[]) => saveRoutePlan(tx, date, stopIds));
}
