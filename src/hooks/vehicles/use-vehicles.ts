import type {
  UseInfiniteQueryResult,
  UseMutationResult,
  UseQueryResult,
} from "@tanstack/react-query";

import { restoreRecord, updateRecord } from "@/database/records";
import {
  vehicleHealthTables,
  type VehicleListItem,
} from "@/database/repositories/vehicles/vehicle-health";
import {
  findVehicleDetail,
  listVehicles,
  saveVehicle,
  type VehicleDetail,
  type VehicleFilter,
} from "@/database/repositories/vehicles/vehicles";
import { clients } from "@/database/schema/clients";
import { vehicles } from "@/database/schema/vehicles";
import type { Vehicle } from "@/domain/entities";
import type { VehicleInput } from "@/domain/vehicles/vehicles";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalPagedQuery, useLocalQuery } from "@/hooks/database/use-local-query";
import { useToday } from "@/hooks/time/use-today";

export function useVehicles(filter: VehicleFilter): UseInfiniteQueryResult<VehicleListItem[]> {
  const today = useToday();
  return useLocalPagedQuery({
    queryKey: ["vehicles", "list", filter, today],
    tables: [vehicles, ...vehicleHealthTables],
    queryFn: (reader, page) => listVehicles(reader, filter, today, page),
  });
}

export function useVehicle(vehicleId: string): UseQueryResult<VehicleDetail | null> {
  const today = useToday();
  return useLocalQuery({
    queryKey: ["vehicles", "detail", vehicleId, today],
    tables: [vehicles, clients, ...vehicleHealthTables],
    // Keeps an open form mounted when `today` changes at midnight.
    keepsPreviousData: true,
    queryFn: (reader) => findVehicleDetail(reader, vehicleId, today),
  });
}

export function useSaveVehicle(
  clientId: string,
  vehicleId?: string,
): UseMutationResult<Vehicle, Error, VehicleInput> {
  return useLocalMutation((tx, input: VehicleInput) =>
    saveVehicle(tx, { ...input, clientId }, vehicleId),
  );
}

/** The input is the new owner's client id. */
export function useChangeVehicleOwner(
  vehicleId: string,
): UseMutationResult<Vehicle, Error, string> {
  return useLocalMutation((tx, clientId: string) =>
    updateRecord(tx, "vehicle", vehicleId, { clientId }),
  );
}

export function useRestoreVehicle(): UseMutationResult<void, Error, string> {
  return useLocalMutation((tx, vehicleId: string) => restoreRecord(tx, "vehicle", vehicleId));
}
