import { formatDecimal } from "@/domain/decimal";
import type { ClientData, VehicleData } from "@/domain/entities";
import { formatCount, joinDetails } from "@/utils/text";

/** The fields of a vehicle that its form edits. */
export type VehicleInput = Pick<
  VehicleData,
  "vin" | "year" | "make" | "model" | "odometer" | "plate" | "engine" | "unitNumber" | "notes"
>;

/** "2019 Honda CR-V" */
export function formatVehicleName({
  year,
  make,
  model,
}: Pick<VehicleData, "year" | "make" | "model">): string {
  return `${year} ${make} ${model}`;
}

/** The name of a sole vehicle, or the count of several: "4 vehicles". */
export function formatVehicleSelection(
  vehicleCount: number,
  firstVehicle?: Pick<VehicleData, "year" | "make" | "model">,
): string | undefined {
  if (vehicleCount > 1) return formatCount(vehicleCount, "vehicle");
  return firstVehicle && formatVehicleName(firstVehicle);
}

/** "Harbor Plumbing · Unit 2 · 2020 Ford Transit" */
export function formatOwnedVehicle({
  client,
  vehicle,
}: {
  client?: ClientData;
  vehicle: VehicleData;
}): string {
  return joinDetails([
    client?.name,
    formatUnitNumber(vehicle.unitNumber),
    formatVehicleName(vehicle),
  ]);
}

/** "5,000 mi" */
export function formatMiles(miles: number): string {
  return `${formatDecimal(miles)} mi`;
}

/** "61,204 mi", or undefined when the odometer is unknown. */
export function formatOdometer(odometer: number): string | undefined {
  return odometer > 0 ? formatMiles(odometer) : undefined;
}

/** "Unit 12" for "12". A unit number that starts with a word, such as "Van 3", is unchanged. */
export function formatUnitNumber(unitNumber: string | undefined): string | undefined {
  return unitNumber && /^\d/.test(unitNumber) ? `Unit ${unitNumber}` : unitNumber;
}

/** The shortest text that distinguishes a vehicle from the others of its job or document. */
export function formatVehicleLabel(
  vehicle: Pick<VehicleData, "year" | "make" | "model" | "plate" | "unitNumber">,
): string {
  return formatUnitNumber(vehicle.unitNumber) ?? vehicle.plate ?? formatVehicleName(vehicle);
}
