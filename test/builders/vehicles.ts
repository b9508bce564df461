import type { OdometerReadingData, VehicleData } from "@/domain/entities";

import { DEFAULT_DATE, MISSING_RECORD_ID } from "./defaults";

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

export function buildOdometerReading(
  overrides: Partial<OdometerReadingData> = {},
): OdometerReadingData {
  return { vehicleId: MISSING_RECORD_ID, date: DEFAULT_DATE, odometer: 52000, ...overrides };
}
