import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import {
  findNextVehicleId,
  type FleetVehicleKey,
  listClientVehicleIds,
  listFleetVehicles,
  revertVehicleStatus,
  saveFleetVehicle,
  setVehicleStatus,
  type VehicleStatusChange,
} from "@/database/repositories/jobs/fleet";
import { jobs, tasks, vehicleProgress } from "@/database/schema/jobs";
import { odometerReadings, vehicles } from "@/database/schema/vehicles";
import type { VehicleProgressStatus } from "@/domain/entities";
import type { FleetVehicle, FleetVehicleInput } from "@/domain/jobs/fleet";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { useUndoableMutation } from "@/hooks/database/use-undoable-mutation";

export function useFleetVehicles(jobId: string): UseQueryResult<FleetVehicle[]> {
  return useLocalQuery({
    queryKey: ["fleet", "job", jobId],
    tables: [jobs, vehicles, tasks, vehicleProgress, odometerReadings],
    queryFn: (reader) => listFleetVehicles(reader, jobId),
  });
}

export function useClientVehicleIds(clientId: string): UseQueryResult<string[]> {
  return useLocalQuery({
    queryKey: ["fleet", "client", clientId],
    tables: [vehicles],
    queryFn: (reader) => listClientVehicleIds(reader, clientId),
  });
}

/** `nextVehicleId` is read in the transaction, because `useFleetVehicles` can lag a commit behind. */
export function useSetVehicleStatus(
  key: FleetVehicleKey,
  vehicleName: string,
): UseMutationResult<
  VehicleStatusChange & { nextVehicleId?: string },
  Error,
  VehicleProgressStatus
> {
  return useUndoableMutation({
    action: async (tx, status: VehicleProgressStatus) => ({
      ...(await setVehicleStatus(tx, key, status)),
      nextVehicleId: await findNextVehicleId(tx, key),
    }),
    undoAction: (tx, _status, change) => revertVehicleStatus(tx, key, change),
    getMessage: (status) => `${vehicleName} ${status === "pending" ? "reopened" : status}`,
  });
}

export function useSaveFleetVehicle(
  key: FleetVehicleKey,
): UseMutationResult<void, Error, FleetVehicleInput> {
  return useLocalMutation((tx, input: FleetVehicleInput) => saveFleetVehicle(tx, key, input));
}
