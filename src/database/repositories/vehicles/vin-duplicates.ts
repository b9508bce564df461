import { and, eq, ne } from "drizzle-orm";

import { isNotDeleted } from "@/database/conditions";
import type { Reader } from "@/database/database";
import { matchEveryTerm } from "@/database/repositories/search-conditions";
import { clients } from "@/database/schema/clients";
import { searchEntries } from "@/database/schema/search";
import { vehicles } from "@/database/schema/vehicles";
import type { ClientData, VehicleData } from "@/domain/entities";

export interface VinDuplicate {
  vehicle: VehicleData;
  client: ClientData;
}

/** Finds a vehicle, other than `editedVehicleId`, that has the complete, normalized `vin`. */
export async function findVinDuplicate(
  reader: Reader,
  vin: string,
  editedVehicleId?: string,
): Promise<VinDuplicate | null> {
  const [duplicate] = await reader
    .select({ vehicle: vehicles.data, client: clients.data })
    .from(searchEntries)
    .innerJoin(vehicles, eq(vehicles.id, searchEntries.recordId))
    .innerJoin(clients, eq(clients.id, searchEntries.clientId))
    .where(
      and(
        eq(searchEntries.entity, "vehicle"),
        matchEveryTerm(vin),
        editedVehicleId ? ne(searchEntries.recordId, editedVehicleId) : undefined,
        isNotDeleted(clients),
      ),
    )
    .limit(1);
  return duplicate ?? null;
}
