import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import { createRecord } from "@/database/records";
import {
  correctOdometerEntry,
  listOdometerHistory,
  odometerTables,
  removeOdometerEntry,
  restoreOdometerEntry,
} from "@/database/repositories/vehicles/odometers";
import type { DatedOdometer, OdometerEntry } from "@/domain/vehicles/odometer";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { useUndoableMutation } from "@/hooks/database/use-undoable-mutation";

export function useOdometerHistory(vehicleId: string): UseQueryResult<OdometerEntry[]> {
  return useLocalQuery({
    queryKey: ["odometerHistory", vehicleId],
    tables: odometerTables,
    queryFn: (reader) => listOdometerHistory(reader, vehicleId),
  });
}

/** Corrects `entry`, or adds a reading when it is undefined. */
export function useSaveOdometerEntry(
  vehicleId: string,
  entry?: OdometerEntry,
): UseMutationResult<void, Error, DatedOdometer> {
  return useLocalMutation(async (tx, reading: DatedOdometer) => {
    if (entry) {
      await correctOdometerEntry(tx, entry, reading);
    } else {
      await createRecord(tx, "odometerReading", { ...reading, vehicleId });
    }
  });
}

export function useRemoveOdometerEntry(): UseMutationResult<void, Error, OdometerEntry> {
  return useUndoableMutation({
    action: removeOdometerEntry,
    undoAction: restoreOdometerEntry,
    getMessage: () => "Reading removed",
  });
}
