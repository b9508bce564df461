import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import { assignDocumentNumbers } from "@/database/repositories/billing/document-content";
import { readVehicleSnapshots } from "@/database/repositories/billing/document-snapshots";
import { odometerTables } from "@/database/repositories/vehicles/odometers";
import type { DocumentKind } from "@/domain/billing/documents";
import type { VehicleSnapshot } from "@/domain/entities";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";

/** The vehicles as a document would list them, in the order of `vehicleIds`. */
export function useVehicleSnapshots(
  vehicleIds: readonly string[],
): UseQueryResult<VehicleSnapshot[]> {
  return useLocalQuery({
    queryKey: ["vehicles", "snapshots", vehicleIds],
    tables: odometerTables,
    keepsPreviousData: true,
    queryFn: (reader) => readVehicleSnapshots(reader, vehicleIds),
  });
}

export function useAssignDocumentNumbers(): UseMutationResult<void, Error, DocumentKind> {
  return useLocalMutation(assignDocumentNumbers);
}
