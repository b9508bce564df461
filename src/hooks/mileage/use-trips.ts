import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import { deleteRecord, updateRecord } from "@/database/records";
import {
  getMileageSummary,
  listLogYears,
  listTrips,
  mileageTables,
  type TripFilter,
} from "@/database/repositories/expenses/mileage-log";
import {
  listRunningTrips,
  type RunningTrip,
  saveTrip,
} from "@/database/repositories/expenses/trips";
import { deviceTrips, trips } from "@/database/schema/mileage";
import type { Trip } from "@/domain/entities";
import type { MileageSummary, RatedTrip } from "@/domain/expenses/mileage-log";
import type { TripDetails, TripInput } from "@/domain/expenses/trips";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";

export function useTrips(filter: TripFilter): UseInfiniteQueryResult<RatedTrip[]> {
  return useLocalPagedQuery({
    queryKey: ["trips", "list", filter],
    tables: mileageTables,
    queryFn: (reader, page) => listTrips(reader, filter, page),
  });
}

export function useMileageSummary(year: number): UseQueryResult<MileageSummary> {
  return useLocalQuery({
    queryKey: ["trips", "summary", year],
    tables: mileageTables,
    queryFn: (reader) => getMileageSummary(reader, year),
  });
}

export function useLogYears(currentYear: number): UseQueryResult<number[]> {
  return useLocalQuery({
    queryKey: ["trips", "years", currentYear],
    tables: [trips],
    queryFn: (reader) => listLogYears(reader, currentYear),
  });
}

function useRunningTrips(): UseQueryResult<RunningTrip[]> {
  return useLocalQuery({
    queryKey: ["trips", "running"],
    tables: [trips, deviceTrips],
    queryFn: listRunningTrips,
  });
}

/** The trip that this device is recording. */
export function useActiveTrip(): Trip | undefined {
  return useRunningTrips().data?.find((trip) => trip.isOnThisDevice);
}

/** The trips that other devices are recording. */
export function useRemoteTrips(): Trip[] {
  return useRunningTrips().data?.filter((trip) => !trip.isOnThisDevice) ?? [];
}

export function useSaveTrip(tripId?: string): UseMutationResult<RatedTrip, Error, TripInput> {
  return useLocalMutation((tx, input: TripInput) => saveTrip(tx, input, tripId));
}

export function useSaveTripDetails(tripId: string): UseMutationResult<Trip, Error, TripDetails> {
  return useLocalMutation((tx, details: TripDetails) => updateRecord(tx, "trip", tripId, details));
}

/** Has no Undo, because the track of a deleted trip is erased. */
export function useDiscardTrip(tripId: string): UseMutationResult<void, Error, void> {
  return useLocalMutation((tx) => deleteRecord(tx, "trip", tripId));
}
