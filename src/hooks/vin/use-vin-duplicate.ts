import type { UseQueryResult } from "@tanstack/react-query";

import {
  findVinDuplicate,
  type VinDuplicate,
} from "@/database/repositories/vehicles/vin-duplicates";
import { clients } from "@/database/schema/clients";
import { vehicles } from "@/database/schema/vehicles";
import { findVinError } from "@/domain/vehicles/vin";
import { useLocalQuery } from "@/hooks/database/use-local-query";

/** Runs only once the normalized `vin` is complete. */
export function useVinDuplicate(
  vin: string,
  editedVehicleId?: string,
): UseQueryResult<VinDuplicate | null> {
  return useLocalQuery({
    queryKey: ["vehicles", "vinDuplicate", vin, editedVehicleId],
    tables: [vehicles, clients],
    enabled: !findVinError(vin),
    queryFn: (reader) => findVinDuplicate(reader, vin, editedVehicleId),
  });
}
