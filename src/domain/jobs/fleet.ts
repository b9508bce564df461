import type { JobStatus, Vehicle, VehicleData, VehicleProgressStatus } from "@/domain/entities";
import { buildSearchText, parseSearchTerms } from "@/domain/search";
import { formatUnitNumber, formatVehicleName } from "@/domain/vehicles/vehicles";
import { formatCount } from "@/utils/text";

import { isJobDone } from "./jobs";
import type { TaskCounts } from "./tasks";

/** One vehicle of a job, with the work recorded for it on that job. */
export interface FleetVehicle extends TaskCounts {
  vehicle: Vehicle;
  status: VehicleProgressStatus;
  /** The reading taken on this job, in miles. */
  odometer?: number;
  notes?: string;
}

/** The fields of a job's vehicle that its form edits. */
export type FleetVehicleInput = Pick<FleetVehicle, "odometer" | "notes">;

/** Once a job is done, so is every vehicle that was not skipped. */
export function deriveVehicleStatus(
  storedStatus: VehicleProgressStatus | undefined,
  jobStatus: JobStatus,
): VehicleProgressStatus {
  const status = storedStatus ?? "pending";
  return status === "pending" && isJobDone(jobStatus) ? "done" : status;
}

export function countVehicles(
  fleet: readonly FleetVehicle[],
  status: VehicleProgressStatus,
): number {
  return fleet.filter((fleetVehicle) => fleetVehicle.status === status).length;
}

/** The first pending vehicle after `currentIndex`, wrapping around to the start of `fleet`. */
export function findNextPendingVehicle(
  fleet: readonly FleetVehicle[],
  currentIndex: number,
): FleetVehicle | undefined {
  const otherVehicles = [...fleet.slice(currentIndex + 1), ...fleet.slice(0, currentIndex)];
  return otherVehicles.find(({ status }) => status === "pending");
}

export function searchFleet(
  fleet: readonly FleetVehicle[],
  search: string,
): readonly FleetVehicle[] {
  const terms = parseSearchTerms(search);
  if (terms.length === 0) return fleet;
  return fleet.filter(({ vehicle: { data } }) => {
    const plate = data.plate?.replace(/\s/g, "");
    const text = buildSearchText([formatFleetVehicleName(data), plate]);
    return terms.every((term) => text.includes(term));
  });
}

/** "3 of 11 vehicles done". Skipped vehicles are not counted. */
export function formatFleetProgress(fleet: readonly FleetVehicle[]): string {
  const vehicleCount = fleet.length - countVehicles(fleet, "skipped");
  return `${countVehicles(fleet, "done")} of ${formatCount(vehicleCount, "vehicle")} done`;
}

/** A fleet's vehicles are often the same model, so the unit number comes first: "Van 3". */
export function formatFleetVehicleName(vehicle: VehicleData): string {
  return formatUnitNumber(vehicle.unitNumber) ?? formatVehicleName(vehicle);
}
