import type { ClientListItem } from "@/database/repositories/clients/clients";
import { formatVehicleName } from "@/domain/vehicles/vehicles";
import { formatCount, joinDetails } from "@/utils/text";

/** The line under a client's name in a list: company and vehicles, or else the phone number. */
export function formatClientSummary({
  data,
  vehicleCount,
  featuredVehicle,
}: ClientListItem): string {
  const vehicleSummary = featuredVehicle
    ? formatVehicleName(featuredVehicle.data)
    : vehicleCount > 0 && formatCount(vehicleCount, "vehicle");
  const summary = joinDetails([data.company !== data.name && data.company, vehicleSummary]);
  return summary || data.phone || "No vehicles yet";
}
