import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";

import {
  listStops,
  saveRoutePlan,
  type Stop,
  stopTables,
} from "@/database/repositories/schedule/route-plans";
import type { LocalDate } from "@/domain/dates";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";

const REFETCH_INTERVAL_MS = 60_000;

export function useStops(date: LocalDate): UseQueryResult<Stop[]> {
  const stopsQuery = useLocalQuery({
    queryKey: ["stops", date],
    tables: stopTables,
    keepsPreviousData: true,
    queryFn: (reader) => listStops(reader, date, new Date().toISOString()),
  });
  const { refetch } = stopsQuery;

  // An appointment's status depends on the time. An unchanged result re-renders nothing.
  useEffect(() => {
    const refetchStops = () => void refetch({ cancelRefetch: false });
    const interval = setInterval(refetchStops, REFETCH_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", refetchStops);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [refetch]);

  return stopsQuery;
}

export function useSaveRoutePlan(date: LocalDate): UseMutationResult<void, Error, string[]> {
  return useLocalMutation((tx, stopIds: string[]) => saveRoutePlan(tx, date, stopIds));
}
