import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import { restoreRecord } from "@/database/records";
import {
  listVehicleYears,
  mileageTables,
  type VehicleYear,
} from "@/database/repositories/expenses/mileage-log";
import {
  deleteServiceVehicle,
  findDefaultVehicleId,
  listActiveVehicles,
  saveServiceVehicle,
  type ServiceVehicleInput,
  setServiceVehicleArchived,
} from "@/database/repositories/expenses/service-vehicles";
import { serviceVehicles, trips, yearlyOdometers } from "@/database/schema/mileage";
import type { ServiceVehicle } from "@/domain/entities";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";
import { useUndoableMutation } from "@/hooks/database/use-undoable-mutation";

export function useActiveServiceVehicles(search: string): UseInfiniteQueryResult<ServiceVehicle[]> {
  return useLocalPagedQuery({
    queryKey: ["serviceVehicles", "active", search],
    tables: [serviceVehicles],
    queryFn: async (reader, { offset, limit }) =>
      (await listActiveVehicles(reader, search)).slice(offset, offset + limit),
  });
}

/** The vehicle that a new trip starts with. */
export function useServiceVehicleDefaults(): UseQueryResult<{ serviceVehicleId?: string }> {
  return useLocalQuery({
    queryKey: ["serviceVehicles", "default"],
    tables: [serviceVehicles, trips],
    queryFn: async (reader) => ({ serviceVehicleId: await findDefaultVehicleId(reader) }),
  });
}

export function useVehicleYears(year: number): UseQueryResult<VehicleYear[]> {
  return useLocalQuery({
    queryKey: ["serviceVehicles", "year", year],
    tables: [...mileageTables, serviceVehicles, yearlyOdometers],
    queryFn: (reader) => listVehicleYears(reader, year),
  });
}

export function useSaveServiceVehicle(
  vehicleId?: string,
): UseMutationResult<ServiceVehicle, Error, ServiceVehicleInput> {
  return useLocalMutation((tx, input: ServiceVehicleInput) =>
    saveServiceVehicle(tx, input, vehicleId),
  );
}

/** `mutate(true)` archives the vehicle, and `mutate(false)` restores it. */
export function useArchiveServiceVehicle(
  vehicleId: string,
): UseMutationResult<void, Error, boolean> {
  return useUndoableMutation({
    action: (tx, isArchived: boolean) => setServiceVehicleArchived(tx, vehicleId, isArchived),
    undoAction: (tx, isArchived) => setServiceVehicleArchived(tx, vehicleId, !isArchived),
    getMessage: (isArchived) => (isArchived ? "Vehicle retired" : "Vehicle back in service"),
  });
}

export function useDeleteServiceVehicle(vehicleId: string): UseMutationResult<void, Error, void> {
  return useUndoableMutation({
    action: (tx) => deleteServiceVehicle(tx, vehicleId),
    undoAction: (tx) => restoreRecord(tx, "serviceVehicle", vehicleId),
    getMessage: () => "Vehicle deleted",
  });
}
