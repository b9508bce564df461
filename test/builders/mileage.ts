import type {
  MileageRateData,
  ServiceVehicleData,
  TripData,
  YearlyOdometerData,
} from "@/domain/entities";

import { DEFAULT_END_TIMESTAMP, DEFAULT_TIMESTAMP, MISSING_RECORD_ID } from "./defaults";

export function buildTrip(overrides: Partial<TripData> = {}): TripData {
  return {
    start: DEFAULT_TIMESTAMP,
    end: DEFAULT_END_TIMESTAMP,
    startAddr: "92 Pine Ave",
    endAddr: "418 Alder St",
    miles: "12.5",
    purpose: "Front brakes",
    category: "business",
    parkingCents: 0,
    tollsCents: 0,
    ...overrides,
  };
}

export function buildServiceVehicle(
  overrides: Partial<ServiceVehicleData> = {},
): ServiceVehicleData {
  return { name: "Transit van", ...overrides };
}

export function buildYearlyOdometer(
  overrides: Partial<YearlyOdometerData> = {},
): YearlyOdometerData {
  return { serviceVehicleId: MISSING_RECORD_ID, year: 2027, startOdometer: "84000", ...overrides };
}

export function buildMileageRate(overrides: Partial<MileageRateData> = {}): MileageRateData {
  return { year: 2027, ratePerMile: "0.70", ...overrides };
}
