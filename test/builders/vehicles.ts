import type { VehicleData } from "@/domain/entities";

import { MISSING_RECORD_ID } from "./defaults";

export function buildVehicle(overrides: Partial<VehicleData> = {}): VehicleData {
  return {
    clientId: MISSING_RECORD_ID,
    year: 2018,
    make: "Honda",
    model: "Accord",
    odometer: 52000,
    ...overrides,
  };
}
