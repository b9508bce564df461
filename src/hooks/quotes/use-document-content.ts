import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";

import { findRecords } from "@/database/records";
import { assignDocumentNumbers } from "@/database/repositories/document-content";
import { vehicles } from "@/database/schema/vehicles";
import { createVehicleSnapshot } from "@/domain/document-snapshots";
import type { DocumentKind } from "@/domain/documents";
import type { VehicleSnapshot } from "@/domain/entities";
import { useLocalMutation } from "@/hooks/database/use-local-mutation";
import { useLocalQuery } from "@/hooks/database/use-local-query";
import { indexById } from "@/utils/collections";

/** The vehicles as a document would list them, in the order of `vehicleIds`. */
export function useVehicleSnapshots(
  vehicleIds: readonly string[],
): UseQueryResult<VehicleSnapshot[]> {
  return useLocalQuery({
    queryKey: ["vehicles", "snapshots", vehicleIds],
    tables: [vehicles],
    keepsPreviousData: true,
    queryFn: async (reader) => {
      const vehiclesById = indexById(await findRecords(reader, "vehicle", vehicleIds));
      return vehicleIds
        .flatMap((id) => vehiclesById.get(id) ?? [])
        .map((vehicle) => createVehicleSnapshot(vehicle));
    },
  });
}

export function useAssignDocumentNumbers(): UseMutationResult<void, Error, DocumentKind> {
  return useLocalMutation(assignDocumentNumbers);
}
